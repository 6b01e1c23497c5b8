export { BILL_CATEGORIES, CATEGORY_STYLES } from './categories';
export { CategoryDisc } from './CategoryDisc';
export { billCollection, useBills, type Bill } from './collection';
export { getBillCategoryHref, getBillHref, getNewBillHref, getUtilitiesHref } from './hrefs';
export { spreadBill } from './spreading';
