export { ReasonSheet } from './ReasonSheet';
export { ReportListingButton } from './ReportListingButton';
export { ReportSheet } from './ReportSheet';
