import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit } from 'firebase-functions/core';
import { setGlobalOptions } from 'firebase-functions/options';
import { GoogleAuth } from 'google-auth-library';

import { createSmsSender } from './auth/sms-sender';
import { createSmtpSender } from './auth/smtp-sender';
import { createAppStoreVerifier } from './billing/app-store-verifier';
import { createGooglePlayVerifier, GOOGLE_PLAY_SCOPE } from './billing/google-play-verifier';
import { type Configuration, parseConfiguration, SECRET_NAMES } from './configuration';
import { createFunctions } from './create-functions';
import type { BillingDependencies, SignInDependencies } from './dependencies';

function createSignInDependencies(config: Configuration): SignInDependencies {
  return {
    secret: config.SIGN_IN_SECRET,
    maxCodesPerAddressPerHour: config.SIGN_IN_MAX_CODES_PER_ADDRESS_PER_HOUR,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
    sendEmail: createSmtpSender({ url: config.SMTP_URL, from: config.SMTP_FROM }),
    sendSms: createSmsSender({ url: config.SMS_GATEWAY_URL, token: config.SMS_GATEWAY_TOKEN }),
  };
}

function createBillingDependencies(config: Configuration): BillingDependencies {
  const verifiers: BillingDependencies['verifiers'] = {};
  if (config.appStore) {
    verifiers.app_store = createAppStoreVerifier({
      bundleId: config.appStore.APP_STORE_BUNDLE_ID,
      issuerId: config.appStore.APP_STORE_ISSUER_ID,
      keyId: config.appStore.APP_STORE_KEY_ID,
      privateKey: config.appStore.APP_STORE_PRIVATE_KEY,
    });
  }
  if (config.GOOGLE_PLAY_PACKAGE_NAME) {
    verifiers.google_play = createGooglePlayVerifier({
      packageName: config.GOOGLE_PLAY_PACKAGE_NAME,
      // The functions' own service account, which the operator invites to the Play Console.
      credentials: new GoogleAuth({ scopes: GOOGLE_PLAY_SCOPE }),
    });
  }
  return { verifiers, sandboxUserIds: config.STORE_SANDBOX_USER_IDS };
}

let signIn: SignInDependencies;
let billing: BillingDependencies;

// A deployment loads this module without its configuration. onInit runs only in a live instance,
// before its first request.
onInit(() => {
  const config = parseConfiguration(process.env);
  signIn = createSignInDependencies(config);
  billing = createBillingDependencies(config);
});

setGlobalOptions({ secrets: SECRET_NAMES });
const app = initializeApp();

module.exports = createFunctions({
  firestore: getFirestore(app),
  auth: getAuth(app),
  now: Date.now,
  get signIn() {
    return signIn;
  },
  get billing() {
    return billing;
  },
  videoServer: null,
});
