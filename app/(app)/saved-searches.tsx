export { SavedSearchesScreen as default } from '@/features/savedSearches';
