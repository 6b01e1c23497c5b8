export { savedSearchCollection } from './savedSearchCollection';
export { SavedSearchesScreen } from './SavedSearchesScreen';
export { SaveSearchButton } from './SaveSearchButton';
