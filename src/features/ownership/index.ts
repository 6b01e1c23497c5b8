export { getOwnershipHref } from './hrefs';
export { estimateImu } from './imu';
export { OwnershipCard } from './OwnershipCard';
export { OwnershipScreen } from './OwnershipScreen';
export { useImuRules } from './useImuRules';
