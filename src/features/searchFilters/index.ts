export {
  FILTER_AMENITIES,
  filtersSchema,
  omitUnsetFilters,
  parseFilters,
  serializeFilters,
} from './filters';
export { findZones } from './findZones';
export { getSearchHref } from './hrefs';
export { LocationPicker, type LocationFilters } from './LocationPicker';
export { useCityZones, useCurrentCity } from './useCurrentCity';
export { useFilterLabels, useFilterSummary } from './useFilterSummary';
export { useListingCountFormatter } from './useListingCountFormatter';
export { ZoneResults } from './ZoneResults';
