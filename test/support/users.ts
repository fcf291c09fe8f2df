import { randomInt, randomUUID } from 'node:crypto';
import type { z } from 'zod';

import { adminAuth, adminFirestore, readDocument } from './admin';
import { callFunction, getIdToken } from './callables';

import type { CallableContract } from '@/domain/callables/contract';
import type { Profile } from '@/domain/profile';
import { EMPTY_WALLET, type Wallet, walletSchema } from '@/domain/wallet';

export interface UserOptions {
  role?: Profile['role'];
  profile?: Partial<Profile>;
  wallet?: Partial<Wallet>;
}

export interface TestUser {
  uid: string;
  contact: string;
  /** A custom token, for `signInWithCustomToken`. */
  token: string;
}

export interface SignedInUser extends TestUser {
  idToken: string;
  call<Request extends z.ZodType, Response extends z.ZodType>(
    contract: CallableContract<Request, Response>,
    data: z.input<Request>,
  ): Promise<z.output<Response>>;
}

export function createEmailAddress(): string {
  return `mei.${randomInt(36 ** 8).toString(36)}@oriole.test`;
}

export function createPhoneNumber(): string {
  return `+86139${randomInt(10_000_000, 100_000_000)}`;
}

/** Creates an Auth user with a filled-in profile and a wallet, but no study plan. */
export async function createUser(options: UserOptions = {}): Promise<TestUser> {
  const uid = randomUUID();
  const contact = createEmailAddress();
  const profile: Profile = {
    role: options.role ?? 'learner',
    displayName: 'Mei',
    stage: 'primary',
    goal: 'exam',
    createdAt: Date.now(),
    ...options.profile,
  };
  await Promise.all([
    adminAuth.createUser({ uid, email: contact, emailVerified: true }),
    adminFirestore.doc(`users/${uid}`).create(profile),
    adminFirestore.doc(`wallets/${uid}`).create({ ...EMPTY_WALLET, ...options.wallet }),
  ]);
  return { uid, contact, token: await adminAuth.createCustomToken(uid) };
}

/** Like `createUser`, with a client that calls the emulated functions as that user. */
export async function createSignedInUser(options: UserOptions = {}): Promise<SignedInUser> {
  const user = await createUser(options);
  const idToken = await getIdToken(user.token);
  const headers = { authorization: `Bearer ${idToken}` };
  return { ...user, idToken, call: (contract, data) => callFunction(contract, data, headers) };
}

export async function getWallet(uid: string): Promise<Wallet> {
  return walletSchema.parse(await readDocument(`wallets/${uid}`));
}
