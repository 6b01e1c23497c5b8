export { buildFileName } from './fileName';
export { useSharePdf } from './useSharePdf';
