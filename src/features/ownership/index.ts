export { getOwnershipHref } from './hrefs';
export { estimateImu, type ImuEstimate } from './imu';
export { OwnershipCard } from './OwnershipCard';
export { OwnershipScreen } from './OwnershipScreen';
export { useImuRules } from './useImuRules';
