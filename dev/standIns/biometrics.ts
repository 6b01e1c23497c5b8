import type { Biometrics } from '@/platform';

import { showChoiceDialog } from './choiceDialog';

/** A dialog stands in for the system prompt. */
export const browserBiometrics: Biometrics = {
  getEnrollment: async () => 'face',
  async authenticate({ message }) {
    const choice = await showChoiceDialog('Biometric check', message, ['Refuse', 'Accept']);
    return choice === 'Accept' ? 'authenticated' : 'cancelled';
  },
};
