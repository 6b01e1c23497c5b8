export { AddBillBar } from './AddBillBar';
export { BillPhotoCleanup } from './BillPhotoCleanup';
export { BillScanScreen } from './BillScanScreen';
