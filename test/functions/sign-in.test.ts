import { decodeJwt } from 'jose';

import { requestCodeContract, verifyCodeContract } from '@/domain/callables/auth';
import { getAddressReference, getCodeReference } from '@/functions/src/auth/sign-in-records';
import { adminAuth, adminFirestore, readDocument, serverDependencies } from '@/test/support/admin';
import { callFunction, getIdToken, getRefusal } from '@/test/support/callables';
import { listMessages, waitForCode } from '@/test/support/inbox';
import { createEmailAddress, createPhoneNumber, createUser, getWallet } from '@/test/support/users';

async function requestCode(contact: string) {
  await callFunction(requestCodeContract, { contact });
  return waitForCode(contact);
}

async function verifyCode(contact: string, code: string) {
  const { token } = await callFunction(verifyCodeContract, { contact, code });
  return String(decodeJwt(await getIdToken(token)).sub);
}

async function signIn(contact: string) {
  return verifyCode(contact, await requestCode(contact));
}

it('creates a learner profile and an empty wallet at the first sign-in', async () => {
  const uid = await signIn(createEmailAddress());

  expect(await readDocument(`users/${uid}`)).toEqual({
    role: 'learner',
    displayName: '',
    stage: null,
    goal: null,
    createdAt: expect.any(Number),
  });
  expect(await getWallet(uid)).toEqual({ credits: 0, memberUntil: null, periods: [] });
});

it.each([
  ['email', createEmailAddress()],
  ['phoneNumber', createPhoneNumber()],
])("sets the Auth user's %s to the contact", async (field, contact) => {
  const uid = await signIn(contact);

  expect(await adminAuth.getUser(uid)).toMatchObject({ [field]: contact });
});

it('keeps the uid, role and wallet of a returning user', async () => {
  const user = await createUser({ role: 'tutor', wallet: { credits: 3 } });

  expect(await signIn(user.contact)).toBe(user.uid);
  expect(await readDocument(`users/${user.uid}`)).toMatchObject({ role: 'tutor' });
  expect(await getWallet(user.uid)).toMatchObject({ credits: 3 });
});

it('gives a new uid to a contact whose account is being deleted', async () => {
  const user = await createUser();
  await adminFirestore.doc(`users/${user.uid}`).delete();

  expect(await signIn(user.contact)).not.toBe(user.uid);
});

it('treats a number and a code typed with spaces and full-width digits as the clean ones', async () => {
  const contact = createPhoneNumber();
  const formatAsTyped = (digits: string) =>
    digits.replace(/\d/g, (digit) => `${String.fromCharCode(0xff10 + Number(digit))} `);
  const code = await requestCode(contact);

  const uid = await verifyCode(formatAsTyped(contact.slice('+86'.length)), formatAsTyped(code));

  expect(await adminAuth.getUser(uid)).toMatchObject({ phoneNumber: contact });
});

it.each([
  ['zh-Hans', /^\d{6} 是你的莺语验证码$/],
  ['en', /^\d{6} is your Oriole code$/],
] as const)('writes the e-mail in %s', async (language, expectedSubject) => {
  const contact = createEmailAddress();

  await callFunction(requestCodeContract, { contact, language });

  expect(await listMessages(contact)).toMatchObject([
    { subject: expect.stringMatching(expectedSubject) },
  ]);
});

it('replies the same for a contact with and without an account', async () => {
  const contacts = [(await createUser()).contact, createEmailAddress()];

  const replies = await Promise.all(
    contacts.map((contact) => callFunction(requestCodeContract, { contact })),
  );

  expect(replies).toEqual([{ resendAfterSec: 60 }, { resendAfterSec: 60 }]);
});

it.each([
  ['12345', 'invalid-contact'],
  ['010 6552 9988', 'invalid-contact'],
  ['a@example.com\nBcc: b@example.com', 'invalid-contact'],
  ['x'.repeat(255), 'invalid-request'],
])('refuses the contact %j as %s', async (contact, reason) => {
  expect(await getRefusal(callFunction(requestCodeContract, { contact }))).toEqual({ reason });
});

it('counts a request against the last X-Forwarded-For entry', async () => {
  const prefix = `2001:db8:${Date.now() % 9999 || 1}:${process.pid % 9999 || 1}`;
  const headers = { 'x-forwarded-for': `192.0.2.1, ${prefix}::1` };

  await callFunction(requestCodeContract, { contact: createEmailAddress() }, headers);

  const record = await getAddressReference(serverDependencies, `${prefix}::/64`).get();
  expect(record.get('sendCount')).toBe(1);
});

it('counts 30 concurrent wrong codes as exactly five', async () => {
  const contact = createEmailAddress();
  const wrongCode = (await requestCode(contact)) === '000000' ? '111111' : '000000';

  const refusals = await Promise.all(
    Array.from({ length: 30 }, () => getRefusal(verifyCode(contact, wrongCode))),
  );

  const wrongRefusals = refusals.filter(({ reason }) => reason === 'code-wrong');
  const record = await getCodeReference(serverDependencies, contact).get();
  expect(wrongRefusals.map((refusal) => refusal.remainingAttemptCount).sort()).toEqual([
    1, 2, 3, 4,
  ]);
  expect(refusals.filter(({ reason }) => reason === 'contact-locked')).toHaveLength(26);
  expect(record.get('wrongCount')).toBe(5);
});

it('accepts one of two concurrent uses of the correct code', async () => {
  const contact = createEmailAddress();
  const code = await requestCode(contact);

  const results = await Promise.allSettled([verifyCode(contact, code), verifyCode(contact, code)]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});
