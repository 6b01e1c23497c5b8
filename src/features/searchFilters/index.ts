export { useCityZones, useCurrentCity } from './useCurrentCity';
