export { AddDocumentBar } from './AddDocumentBar';
export { AddDocumentScreen } from './AddDocumentScreen';
export { DocumentRoute } from './DocumentRoute';
export { DocumentScreen } from './DocumentScreen';
export { DocumentsSection } from './DocumentsSection';
export { DOCUMENT_ICONS, findMissingSaleTypes } from './documentTypes';
export { DocumentViewerPage } from './DocumentViewerPage';
export { EditDocumentScreen } from './EditDocumentScreen';
export { getDocumentHref, getNewDocumentHref } from './hrefs';
