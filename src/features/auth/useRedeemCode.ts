import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAddIdentifierMutation, useVerifySignInCodeMutation } from '@/api';
import { useServices } from '@/platform';
import { useSession } from '@/store';
import { useShowToast } from '@/ui';

import { PURPOSE_PATHS, type CodePurpose } from './purpose';
import type { Recipient } from './recipient';
import { useCacheAccount } from './useUpdateAccount';

/** Returns a function that submits a code and leaves the code screen, or rejects. */
export function useRedeemCode(
  { method, identifier }: Recipient,
  purpose: CodePurpose,
): (code: string) => Promise<void> {
  const { t } = useTranslation('auth');
  const { deviceName } = useServices();
  const { startSession } = useSession();
  const showToast = useShowToast();
  const cacheAccount = useCacheAccount();
  const [verifySignInCode] = useVerifySignInCodeMutation();
  const [sendIdentifier] = useAddIdentifierMutation();

  // The root layout replaces the screen once the session starts.
  async function signIn(code: string): Promise<void> {
    const verifyCodeRequest = { [method]: identifier, code, deviceName };
    await startSession(await verifySignInCode({ verifyCodeRequest }).unwrap());
  }

  async function addIdentifier(code: string): Promise<void> {
    const identifierCodeRequest = { [method]: identifier, code };
    cacheAccount(await sendIdentifier({ identifierCodeRequest }).unwrap());
    showToast({ message: t(`code.${method}.added`) });
    router.dismissTo(PURPOSE_PATHS.addIdentifier.parent);
  }

  return purpose === 'signIn' ? signIn : addIdentifier;
}
