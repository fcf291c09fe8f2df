import { randomUUID } from 'node:crypto';

import type { CodeMessage } from '@/functions/src/auth/code-sender';
import { requestCode } from '@/functions/src/auth/request-code';
import { getCodeReference } from '@/functions/src/auth/sign-in-records';
import { verifyCode } from '@/functions/src/auth/verify-code';
import { serverDependencies } from '@/test/support/admin';
import { getRefusal } from '@/test/support/callables';
import { createEmailAddress } from '@/test/support/users';

jest.mock('firebase-functions/logger');

const TOKEN_REPLY = { token: expect.any(String) };

/** Runs the handlers in this process, with a manual clock and a recording sender. */
function createSignIn({ maxCodesPerAddressPerHour = 100 } = {}) {
  const contact = createEmailAddress();
  const clientAddress = randomUUID();
  const sendEmail = jest.fn<Promise<void>, [CodeMessage]>();
  let now = Date.now();
  const dependencies = {
    ...serverDependencies,
    now: () => now,
    signIn: { ...serverDependencies.signIn, maxCodesPerAddressPerHour, sendEmail },
  };
  const getLastCode = () => sendEmail.mock.lastCall![0].code;
  const submitCode = (code = getLastCode()) => verifyCode(dependencies, { contact, code });

  return {
    dependencies,
    contact,
    sendEmail,
    getLastCode,
    submitCode,
    advanceSeconds: (seconds: number) => void (now += seconds * 1000),
    sendCode: (to = contact) =>
      requestCode(dependencies, { contact: to, language: 'en', clientAddress }),
    /** Returns the last refusal. */
    async submitWrongCodes(count: number) {
      const wrongCode = getLastCode() === '000000' ? '111111' : '000000';
      for (let index = 1; index < count; index++) await getRefusal(submitCode(wrongCode));
      return getRefusal(submitCode(wrongCode));
    },
  };
}

describe('a code', () => {
  it('is accepted 599 seconds after it was sent', async () => {
    const signIn = createSignIn();
    await signIn.sendCode();
    signIn.advanceSeconds(599);

    expect(await signIn.submitCode()).toEqual(TOKEN_REPLY);
  });

  it('is expired after 600 seconds', async () => {
    const signIn = createSignIn();
    await signIn.sendCode();
    signIn.advanceSeconds(600);

    expect(await getRefusal(signIn.submitCode())).toEqual({ reason: 'code-expired' });
  });

  it('is expired after its first use', async () => {
    const signIn = createSignIn();
    await signIn.sendCode();
    await signIn.submitCode();

    expect(await getRefusal(signIn.submitCode())).toEqual({ reason: 'code-expired' });
  });

  it('is expired when none was requested', async () => {
    expect(await getRefusal(createSignIn().submitCode('123456'))).toEqual({
      reason: 'code-expired',
    });
  });

  it('is replaced by a resend', async () => {
    const signIn = createSignIn();
    await signIn.sendCode();
    const firstCode = signIn.getLastCode();
    signIn.advanceSeconds(60);
    await signIn.sendCode();

    expect(await getRefusal(signIn.submitCode(firstCode))).toMatchObject({ reason: 'code-wrong' });
  });

  it('is stored, like its contact, only as a hash', async () => {
    const signIn = createSignIn();
    await signIn.sendCode();

    const record = await getCodeReference(signIn.dependencies, signIn.contact).get();

    const texts = [record.id, ...Object.values(record.data()!)].filter(
      (value) => typeof value === 'string',
    );
    expect(texts).toEqual(Array(2).fill(expect.stringMatching(/^[0-9a-f]{64}$/)));
  });
});

describe('wrong codes', () => {
  it('lock the contact for 15 minutes at the fifth', async () => {
    const signIn = createSignIn();
    await signIn.sendCode();

    expect(await signIn.submitWrongCodes(5)).toEqual({
      reason: 'contact-locked',
      retryAfterSec: 900,
    });
  });

  it('block the correct code and a resend while the lock lasts', async () => {
    const signIn = createSignIn();
    await signIn.sendCode();
    await signIn.submitWrongCodes(5);
    signIn.advanceSeconds(899);

    const expectedRefusal = { reason: 'contact-locked', retryAfterSec: 1 };
    expect(await getRefusal(signIn.submitCode())).toEqual(expectedRefusal);
    expect(await getRefusal(signIn.sendCode())).toEqual(expectedRefusal);
  });

  it('count from zero once the lock has ended', async () => {
    const signIn = createSignIn();
    await signIn.sendCode();
    await signIn.submitWrongCodes(5);
    signIn.advanceSeconds(900);
    await signIn.sendCode();

    expect(await signIn.submitWrongCodes(1)).toMatchObject({ remainingAttemptCount: 4 });
  });

  it('count from zero after a sign-in', async () => {
    const signIn = createSignIn();
    await signIn.sendCode();
    await signIn.submitWrongCodes(4);
    await signIn.submitCode();
    await signIn.sendCode();

    expect(await signIn.submitWrongCodes(1)).toMatchObject({ remainingAttemptCount: 4 });
  });

  it('keep their count across a resend', async () => {
    const signIn = createSignIn();
    await signIn.sendCode();
    await signIn.submitWrongCodes(3);
    signIn.advanceSeconds(60);
    await signIn.sendCode();

    expect(await signIn.submitWrongCodes(1)).toMatchObject({ remainingAttemptCount: 1 });
  });
});

describe('requestCode', () => {
  it('refuses a resend within 60 seconds', async () => {
    const signIn = createSignIn();
    await signIn.sendCode();
    signIn.advanceSeconds(59);

    expect(await getRefusal(signIn.sendCode())).toEqual({
      reason: 'resend-too-soon',
      retryAfterSec: 1,
    });
  });

  it('refuses the eleventh code for a contact within 24 hours', async () => {
    const signIn = createSignIn();
    for (let index = 0; index < 10; index++) {
      await signIn.sendCode();
      signIn.advanceSeconds(60);
    }

    expect(await getRefusal(signIn.sendCode())).toEqual({
      reason: 'too-many-requests',
      retryAfterSec: 85_800,
    });
  });

  it('refuses a client address above its limit, whatever the contact', async () => {
    const signIn = createSignIn({ maxCodesPerAddressPerHour: 2 });
    await signIn.sendCode(createEmailAddress());
    await signIn.sendCode(createEmailAddress());

    expect(await getRefusal(signIn.sendCode())).toEqual({
      reason: 'too-many-requests',
      retryAfterSec: 3600,
    });
  });

  it('serves a client address again after an hour', async () => {
    const signIn = createSignIn({ maxCodesPerAddressPerHour: 1 });
    await signIn.sendCode();
    signIn.advanceSeconds(3600);

    expect(await signIn.sendCode()).toEqual({ resendAfterSec: 60 });
  });

  it('allows an immediate retry after a failed delivery', async () => {
    const signIn = createSignIn();
    signIn.sendEmail.mockRejectedValueOnce(new Error('Connection refused'));

    expect(await getRefusal(signIn.sendCode())).toEqual({ reason: 'delivery-failed' });
    expect(await signIn.sendCode()).toEqual({ resendAfterSec: 60 });
  });
});
