export {
  AMENITIES,
  AREA_RULES,
  CONDITIONS,
  filtersSchema,
  omitUnsetFilters,
  parseFilters,
  PRICE_RULES,
  PROPERTY_TYPES,
  serializeFilters,
} from './filters';
export { findZones } from './findZones';
export { getSearchHref } from './hrefs';
export { LocationPicker, type LocationFilters } from './LocationPicker';
export { useCityZones, useCurrentCity } from './useCurrentCity';
export { useFilterLabels, useFilterSummary } from './useFilterSummary';
export { useListingCountFormatter } from './useListingCountFormatter';
export { ZoneResults } from './ZoneResults';
