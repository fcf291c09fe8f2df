import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { HTTP_INBOX_PORT, LOOPBACK_HOST, SMTP_INBOX_PORT } from '../emulator-config';
import { fakeStoreVerifier } from './fake-store-verifier';
import { fakeVideoServer } from './fake-video-server';

import { createSmsSender } from '@/functions/src/auth/sms-sender';
import { createSmtpSender } from '@/functions/src/auth/smtp-sender';
import type { ServerDependencies } from '@/functions/src/dependencies';

/** The real senders deliver to the local inboxes; the stores and the video provider are fakes. */
export function createDevDependencies(app: App): ServerDependencies {
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    now: Date.now,
    signIn: {
      secret: 'development-secret',
      // The emulator forwards no client address, so all requests share one limit.
      maxCodesPerAddressPerHour: 100_000,
      trustedProxyCount: 0,
      sendEmail: createSmtpSender({
        url: `smtp://${LOOPBACK_HOST}:${SMTP_INBOX_PORT}`,
        from: 'Oriole <no-reply@oriole.test>',
      }),
      sendSms: createSmsSender({
        url: `http://${LOOPBACK_HOST}:${HTTP_INBOX_PORT}/sms`,
        token: 'development-token',
      }),
    },
    billing: {
      verifiers: { app_store: fakeStoreVerifier, google_play: fakeStoreVerifier },
      sandboxUserIds: [],
    },
    videoServer: fakeVideoServer,
  };
}
