import { useState } from 'react';

import { toApiError, useVerifySignInCodeMutation, type ApiError } from '@/api';
import { useServices } from '@/platform';
import { useSession } from '@/store';

import { CODE_LENGTH, parseCode } from './parseCode';
import type { Recipient } from './recipient';
import { useCountdown } from './useCountdown';
import { useSendCode } from './useSendCode';

const RESEND_DELAY_SECONDS = 30;

type Status = 'idle' | 'verifying' | 'resending' | 'resent';

interface CodeForm {
  code: string;
  status: Status;
  error: ApiError | null;
  resendDelaySeconds: number;
  /** Verifies the code as soon as `text` completes it. */
  changeText: (text: string) => void;
  submitCode: () => Promise<void>;
  resendCode: () => Promise<void>;
}

export function useCodeForm(recipient: Recipient): CodeForm {
  const { deviceName, haptics } = useServices();
  const { startSession } = useSession();
  const sendCode = useSendCode();
  const [verifySignInCode] = useVerifySignInCodeMutation();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');
  const [status, setStatus] = useState<Status>('idle');
  const [error, setError] = useState<ApiError | null>(null);

  function handleFailure(cause: unknown): void {
    const apiError = toApiError(cause);
    if (apiError.code === 'wrong_code') setCode('');
    setError(apiError);
    setStatus('idle');
  }

  // On success, the root layout replaces this screen.
  async function verifyCode(completeCode: string): Promise<void> {
    setStatus('verifying');
    setError(null);
    const verifyCodeRequest = {
      [recipient.method]: recipient.identifier,
      code: completeCode,
      deviceName,
    };
    try {
      await startSession(await verifySignInCode({ verifyCodeRequest }).unwrap());
      haptics.playSuccess();
    } catch (cause) {
      handleFailure(cause);
    }
  }

  async function resendCode(): Promise<void> {
    setStatus('resending');
    try {
      await sendCode(recipient);
      setCode('');
      setError(null);
      setStatus('resent');
      restartCountdown();
    } catch (cause) {
      handleFailure(cause);
    }
  }

  function changeText(text: string): void {
    const nextCode = parseCode(text, code);
    if (nextCode === code || status === 'verifying' || status === 'resending') return;
    setCode(nextCode);
    setError(null);
    if (nextCode.length === CODE_LENGTH) void verifyCode(nextCode);
  }

  return {
    code,
    status,
    error,
    resendDelaySeconds: remainingSeconds,
    changeText,
    submitCode: () => verifyCode(code),
    resendCode,
  };
}
