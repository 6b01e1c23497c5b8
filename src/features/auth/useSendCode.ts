import { useRequestSignInCodeMutation } from '@/api';
import { useLanguage } from '@/i18n';

import type { Recipient } from './recipient';

/** Returns a function that requests a code and resolves to the normalized recipient. */
export function useSendCode(): (recipient: Recipient) => Promise<Recipient> {
  const language = useLanguage();
  const [requestSignInCode] = useRequestSignInCodeMutation();
  return async ({ method, identifier }) => {
    const signInCodeRequest = { [method]: identifier, language };
    const response = await requestSignInCode({ signInCodeRequest }).unwrap();
    return { method, identifier: response.identifier };
  };
}
