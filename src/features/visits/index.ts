export { useVisits } from './useVisits';
export { VisitCard } from './VisitCard';
export { VisitSheet } from './VisitSheet';
