import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';

/** `biometric`: the phone has several sensors and does not report which one is enrolled. */
export type BiometricEnrollment = 'face' | 'fingerprint' | 'biometric' | 'passcode' | 'none';

/** `unavailable`: the phone has neither biometrics nor a passcode. */
type AuthenticationResult = 'authenticated' | 'cancelled' | 'unavailable' | 'failed';

export interface Biometrics {
  getEnrollment(): Promise<BiometricEnrollment>;
  /** Shows the system prompt, which falls back to the passcode. Never rejects. */
  authenticate(prompt: { message: string; cancelLabel: string }): Promise<AuthenticationResult>;
}

const CANCELLATION_ERRORS = ['user_cancel', 'app_cancel', 'system_cancel'];

export const deviceBiometrics: Biometrics = {
  async getEnrollment() {
    const securityLevel = await getEnrolledLevelAsync();
    if (securityLevel === SecurityLevel.NONE) return 'none';
    if (securityLevel === SecurityLevel.SECRET) return 'passcode';
    const [sensor, ...otherSensors] = await supportedAuthenticationTypesAsync();
    if (otherSensors.length > 0) return 'biometric';
    if (sensor === AuthenticationType.FACIAL_RECOGNITION) return 'face';
    return sensor === AuthenticationType.FINGERPRINT ? 'fingerprint' : 'biometric';
  },

  async authenticate({ message, cancelLabel }) {
    try {
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
      const result = await authenticateAsync({ promptMessage: message, cancelLabel });
      if (result.success) return 'authenticated';
      return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
    } catch {
      return 'failed';
    }
  },
};
