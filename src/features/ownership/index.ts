export { getOwnershipHref } from './hrefs';
export { estimateImu, type ImuEstimate } from './imu';
export { useImuRules } from './useImuRules';
