import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useDependencies } from '@/contexts/dependencies-context';
import { hasReason } from '@/domain/app-error';
import { RESEND_DELAY_SEC } from '@/domain/callables/auth';
import { normalizeVerificationCode, VERIFICATION_CODE_LENGTH } from '@/domain/contact';
import { requestSignInCode, signInWithCode } from '@/services/auth-service';

import type { Action } from './use-action';
import { useLanguage } from './use-language';
import { useNow } from './use-now';

export type SentCode = {
  contact: string;
  resendAt: number;
};

export function useCodeRequest(): Action<string, SentCode> {
  const dependencies = useDependencies();
  const language = useLanguage();

  const requestCode = async (contact: string): Promise<number> => {
    try {
      return await requestSignInCode(dependencies, contact, language);
    } catch (error) {
      // The earlier code is still valid, for example after a request that timed out but arrived.
      if (hasReason(error, 'resend-too-soon'))
        return error.details.retryAfterSec ?? RESEND_DELAY_SEC;
      throw error;
    }
  };
  return useMutation({
    mutationFn: async (contact: string) => {
      const resendAfterSec = await requestCode(contact);
      return { contact, resendAt: dependencies.clock.now() + resendAfterSec * 1000 };
    },
  });
}

export interface CodeEntry {
  code: string;
  /** Signs in as soon as `input` holds a whole code. */
  changeCode(input: string): void;
  submitCode(): void;
  isComplete: boolean;
  isVerifying: boolean;
  resendCode(): void;
  isResending: boolean;
  resendWaitSec: number;
  error: Error | null;
}

export function useCodeEntry(sentCode: SentCode): CodeEntry {
  const dependencies = useDependencies();
  const now = useNow(1000);
  const [code, setCode] = useState('');
  const [resendAt, setResendAt] = useState(sentCode.resendAt);
  const resend = useCodeRequest();
  const verification = useMutation({
    mutationFn: (wholeCode: string) => signInWithCode(dependencies, sentCode.contact, wholeCode),
    onMutate: () => resend.reset(),
    onError: (error) => {
      const isLocked = hasReason(error, 'contact-locked');
      // The lock outlasts the resend countdown, and its message has the real wait.
      if (isLocked) setResendAt(0);
      if (isLocked || hasReason(error, 'code-wrong') || hasReason(error, 'code-expired'))
        setCode('');
    },
  });

  return {
    code,
    changeCode(input) {
      const newCode = normalizeVerificationCode(input);
      if (verification.isPending || newCode === code) return;
      setCode(newCode);
      if (newCode.length === VERIFICATION_CODE_LENGTH) verification.mutate(newCode);
    },
    submitCode: () => verification.mutate(code),
    isComplete: code.length === VERIFICATION_CODE_LENGTH,
    isVerifying: verification.isPending,
    resendCode() {
      setCode('');
      verification.reset();
      resend.mutate(sentCode.contact, { onSuccess: (resent) => setResendAt(resent.resendAt) });
    },
    isResending: resend.isPending,
    resendWaitSec: Math.min(RESEND_DELAY_SEC, Math.max(0, Math.ceil((resendAt - now) / 1000))),
    error: resend.error ?? verification.error,
  };
}
