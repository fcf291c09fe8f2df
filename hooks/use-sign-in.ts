import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useDependencies } from '@/contexts/dependencies-context';
import { hasReason } from '@/domain/app-error';
import { RESEND_DELAY_SEC } from '@/domain/callables/auth';
import { normalizeVerificationCode, VERIFICATION_CODE_LENGTH } from '@/domain/contact';
import { requestSignInCode, signInWithToken, verifySignInCode } from '@/services/auth-service';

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
      if (!hasReason(error, 'resend-too-soon')) throw error;
      return error.details.retryAfterSec ?? RESEND_DELAY_SEC;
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
  // A code works once, so a retry after a failed sign-in needs the token that it has yielded.
  const tokenRef = useRef<string | null>(null);
  const verification = useMutation({
    mutationFn: async (wholeCode: string) => {
      tokenRef.current ??= await verifySignInCode(dependencies, sentCode.contact, wholeCode);
      await signInWithToken(dependencies, tokenRef.current);
    },
    onMutate: () => resend.reset(),
    onError: (error) => {
      // The server resends at once for a used code, and a lock's message has the real wait.
      const isCodeVoid = hasReason(error, 'code-expired') || hasReason(error, 'contact-locked');
      if (isCodeVoid) setResendAt(0);
      if (isCodeVoid || hasReason(error, 'code-wrong')) setCode('');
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
      tokenRef.current = null;
      setCode('');
      verification.reset();
      resend.mutate(sentCode.contact, { onSuccess: (resent) => setResendAt(resent.resendAt) });
    },
    isResending: resend.isPending,
    resendWaitSec: Math.min(RESEND_DELAY_SEC, Math.max(0, Math.ceil((resendAt - now) / 1000))),
    error: resend.error ?? verification.error,
  };
}
