export { SharedDocumentBubble } from './SharedDocumentBubble';
export { SharedDocumentScreen } from './SharedDocumentScreen';
export { ShareDocumentSheet } from './ShareDocumentSheet';
