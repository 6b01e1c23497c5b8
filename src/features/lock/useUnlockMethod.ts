import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { BiometricEnrollment } from '@/platform';
import type { IconName } from '@/ui';

import { useLock } from './LockProvider';

const IS_IOS = Platform.OS === 'ios';

const METHODS = {
  face: { nameKey: IS_IOS ? 'faceId' : 'face', icon: 'scan-outline' },
  fingerprint: { nameKey: IS_IOS ? 'touchId' : 'fingerprint', icon: 'finger-print' },
  biometric: { nameKey: 'biometric', icon: 'finger-print' },
  passcode: { nameKey: 'passcode', icon: 'keypad-outline' },
  none: { nameKey: 'passcode', icon: 'keypad-outline' },
} as const satisfies Record<BiometricEnrollment, { nameKey: string; icon: IconName }>;

/** How this phone authenticates its owner. `method` completes "Unlock with …". */
export function useUnlockMethod(): { method: string; icon: IconName } {
  const { t } = useTranslation('lock');
  const { nameKey, icon } = METHODS[useLock().enrollment ?? 'passcode'];
  return { method: t(`methods.${nameKey}`), icon };
}
