import { useState } from 'react';

import { toApiError, type ApiError } from '@/api';
import { useServices } from '@/platform';

import { CODE_LENGTH, parseCode } from './parseCode';
import type { CodePurpose } from './purpose';
import type { Recipient } from './recipient';
import { useCountdown } from './useCountdown';
import { useRedeemCode } from './useRedeemCode';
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

export function useCodeForm(recipient: Recipient, purpose: CodePurpose): CodeForm {
  const { haptics } = useServices();
  const sendCode = useSendCode();
  const redeemCode = useRedeemCode(recipient, purpose);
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

  async function verifyCode(completeCode: string): Promise<void> {
    setStatus('verifying');
    setError(null);
    try {
      await redeemCode(completeCode);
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
