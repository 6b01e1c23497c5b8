export { AREA_RULES, ENERGY_INDEX_RULES, MAX_AMOUNT_EUR, PRICE_RULES } from './limits';
export { AMENITIES, CONDITIONS, PROPERTY_TYPES, type Amenity } from './options';
