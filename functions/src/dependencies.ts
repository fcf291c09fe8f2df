import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { CodeSender } from './auth/code-sender';
import type { StoreVerifier } from './billing/store-verifier';
import type { VideoServer } from './tutoring/video-server';

import type { StoreName } from '@/domain/store';

export interface SignInDependencies {
  /** The HMAC key of the stored codes, contacts and client addresses. */
  secret: string;
  maxCodesPerAddressPerHour: number;
  /** How many entries the operator's own proxies add to `X-Forwarded-For` after the client's. */
  trustedProxyCount: number;
  sendEmail: CodeSender;
  sendSms: CodeSender;
}

export interface BillingDependencies {
  /** A store without a verifier takes no orders. */
  verifiers: Partial<Record<StoreName, StoreVerifier>>;
  /** The users, such as App Review's, whose orders a store's free test purchases may pay. */
  sandboxUserIds: string[];
}

/**
 * What an entry point hands to the server. Configuration is absent while a deployment loads the
 * module, so read `signIn`, `billing` and `videoServer` only inside a handler or a job.
 */
export interface ServerDependencies {
  firestore: Firestore;
  auth: Auth;
  /** Returns the server time in epoch milliseconds. */
  now: () => number;
  signIn: SignInDependencies;
  billing: BillingDependencies;
  /** Null until the operator chooses a video provider. */
  videoServer: VideoServer | null;
}
