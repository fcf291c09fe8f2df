import { signInWithCustomToken } from 'firebase/auth';

import { AppError } from '@/domain/app-error';
import { requestCodeContract, verifyCodeContract } from '@/domain/callables/auth';
import type { Language } from '@/domain/language';

import { callFunction, requestServer, type ServerAccess } from './firebase/requests';

/** Sends a sign-in code, and returns the seconds until another can be requested. */
export async function requestSignInCode(
  access: ServerAccess,
  contact: string,
  language: Language,
): Promise<number> {
  const { resendAfterSec } = await callFunction(access, requestCodeContract, { contact, language });
  return resendAfterSec;
}

/** Uses up `code`, and returns a token for `signInWithToken`. */
export async function verifySignInCode(
  access: ServerAccess,
  contact: string,
  code: string,
): Promise<string> {
  const { token } = await callFunction(access, verifyCodeContract, { contact, code });
  return token;
}

export async function signInWithToken(access: ServerAccess, token: string): Promise<void> {
  await requestServer(access, () => signInWithCustomToken(access.firebase.auth, token));
}

/** Returns the server's time to the second: the issue time of a fresh ID token. */
export async function fetchServerTime(access: ServerAccess): Promise<number> {
  const user = access.firebase.auth.currentUser;
  if (!user) throw new AppError('signed-out');
  const { issuedAtTime } = await requestServer(access, () => user.getIdTokenResult(true));
  return Date.parse(issuedAtTime);
}
