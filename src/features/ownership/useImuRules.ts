import { useGetTaxRatesQuery, type ImuRules } from '@/api';

/** Returns undefined until the rules have been fetched once on this phone. */
export function useImuRules(): ImuRules | undefined {
  return useGetTaxRatesQuery().data?.imu;
}
