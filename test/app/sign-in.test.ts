import { fireEvent, waitFor } from '@testing-library/react-native';
import { minutesToMilliseconds, secondsToMilliseconds } from 'date-fns';
import { DeviceEventEmitter } from 'react-native';

import { getCodeReference } from '@/functions/src/auth/sign-in-records';
import { serverDependencies } from '@/test/support/admin';
import { launchApp, type RunningApp } from '@/test/support/app';
import { TestDevice } from '@/test/support/device';
import { listMessages, waitForCode } from '@/test/support/inbox';
import { dropNextReply } from '@/test/support/lost-reply';
import { requestCodeByEmail } from '@/test/support/sign-in';
import { createEmailAddress, createPhoneNumber } from '@/test/support/users';

const CONSENT_LABEL = 'Agree to the Terms of Use and Privacy Policy';

function convertToFullWidth(text: string) {
  return text.replace(/\d/g, (digit) => String.fromCharCode(0xff10 + Number(digit)));
}

afterEach(() => jest.restoreAllMocks());

async function enterNumber(text: string, { hasConsent = true } = {}) {
  const app = launchApp(new TestDevice());
  await app.typeText(/^Mobile number/, text);
  if (hasConsent) {
    await app.pressCheckbox(CONSENT_LABEL);
    await app.findByRole('checkbox', { name: CONSENT_LABEL, checked: true });
  }
  return app;
}

async function submitNumber(text: string, options?: { hasConsent: boolean }) {
  const app = await enterNumber(text, options);
  await app.pressButton('Send code');
  return app;
}

async function openCodeScreen() {
  const app = launchApp(new TestDevice());
  const address = createEmailAddress();
  await requestCodeByEmail(app, address);
  await app.findByLabelText('Code');
  const code = await waitForCode(address);
  const codeRecord = getCodeReference(serverDependencies, address);
  return { app, address, code, codeRecord, wrongCode: code === '000000' ? '111111' : '000000' };
}

async function expectOnboarding(app: RunningApp) {
  expect(await app.findByLabelText('Your name')).toBeOnTheScreen();
}

describe('the contact', () => {
  it.each([
    ['spaces', (digits: string) => digits.replace(/(\d{3})(\d{4})/, ' $1 $2 ')],
    ['+86 and dashes', (digits: string) => digits.replace(/(\d{3})(\d{4})/, '+86-$1-$2-')],
    ['full-width digits', convertToFullWidth],
  ])('receives its code when the number is typed with %s', async (_style, formatNumber) => {
    const phoneNumber = createPhoneNumber();

    const app = await submitNumber(formatNumber(phoneNumber.replace('+86', '')));

    await app.findByLabelText('Code');
    expect(await listMessages(phoneNumber)).toHaveLength(1);
  });

  it('is refused when the number is incomplete', async () => {
    const app = await submitNumber('138 0013');

    expect(await app.findByText('Enter a valid mobile number.')).toBeOnTheScreen();
  });

  it('is kept when the server is unreachable', async () => {
    jest.spyOn(globalThis, 'fetch').mockRejectedValueOnce(new TypeError('fetch failed'));

    const app = await submitNumber('138 0013 8000');

    expect(await app.findByText(/can't reach its server/)).toBeOnTheScreen();
    expect(app.getByDisplayValue('138 0013 8000')).toBeOnTheScreen();
  });

  it('shows progress while its request is pending', async () => {
    jest.spyOn(globalThis, 'fetch').mockReturnValueOnce(new Promise(() => {}));

    const app = await submitNumber(createPhoneNumber());

    expect(await app.findByRole('button', { name: 'Send code', busy: true })).toBeOnTheScreen();
  });

  it('can be sent again after a request times out at 15 seconds', async () => {
    jest.spyOn(globalThis, 'fetch').mockReturnValueOnce(new Promise(() => {}));
    const app = await enterNumber(createPhoneNumber());
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    fireEvent.press(app.getByRole('button', { name: 'Send code' }));
    // The extra millisecond runs the zero-delay timers that deliver the error to React.
    await jest.advanceTimersByTimeAsync(secondsToMilliseconds(15) + 1);
    jest.useRealTimers();
    await app.findByText(/taking too long/);

    await app.pressButton('Send code');

    expect(await app.findByLabelText('Code')).toBeOnTheScreen();
  });
});

it('hides the brand while the keyboard is open, so that the form stays above it', async () => {
  const app = await enterNumber('138');

  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 344 } });

  await waitFor(() => expect(app.queryByRole('heading', { name: 'Oriole' })).toBeNull());
});

describe('consent', () => {
  it('is unticked at first', async () => {
    const app = launchApp(new TestDevice());

    expect(await app.findByRole('checkbox', { name: CONSENT_LABEL })).not.toBeChecked();
  });

  it("is asked for in a dialog, with a guardian's under 14, before a code is sent", async () => {
    const app = await submitNumber(createPhoneNumber(), { hasConsent: false });
    await app.findByText(/If you are under 14, ask a parent or guardian/);

    await app.pressButton('Agree and continue');

    expect(await app.findByLabelText('Code')).toBeOnTheScreen();
  });

  it('sends nothing to the server when it is declined', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockClear();
    const app = await submitNumber(createPhoneNumber(), { hasConsent: false });

    await app.pressButton('Not now');

    expect(await app.findByRole('checkbox', { name: CONSENT_LABEL })).not.toBeChecked();
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it.each([
    ['Terms of Use', 'Membership and credits'],
    ['Privacy Policy', 'Children under 14'],
  ])('links to the %s', async (linkName, expectedHeading) => {
    const app = launchApp(new TestDevice());

    fireEvent.press(await app.findByRole('link', { name: linkName }));

    expect(await app.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});

describe('the code', () => {
  it('signs in when it is pasted with a space and full-width digits', async () => {
    const { app, code } = await openCodeScreen();

    await app.typeText('Code', convertToFullWidth(`${code.slice(0, 3)} ${code.slice(3)}`));

    await expectOnboarding(app);
  });

  it('cannot be resent during the countdown', async () => {
    const { app } = await openCodeScreen();

    app.device.clock.advance(secondsToMilliseconds(59));

    expect(await app.findByText('Send a new code in 1 s')).toBeOnTheScreen();
    expect(app.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  });

  it('is resent after 60 seconds, which restarts the countdown', async () => {
    const { app, address, codeRecord } = await openCodeScreen();
    await codeRecord.update({ resendAt: Date.now() });
    app.device.clock.advance(secondsToMilliseconds(60));

    await app.pressButton('Send a new code');

    expect(await app.findByText('Send a new code in 60 s')).toBeOnTheScreen();
    expect(await listMessages(address)).toHaveLength(2);
  });

  it('can be corrected after a wrong one', async () => {
    const { app, code, wrongCode } = await openCodeScreen();
    await app.typeText('Code', wrongCode);
    await app.findByText("That code isn't right. Tries left: 4.");

    await app.typeText('Code', code);

    await expectOnboarding(app);
  });

  it('is refused once it has expired', async () => {
    const { app, code, codeRecord } = await openCodeScreen();
    await codeRecord.update({ expiresAt: Date.now() });

    await app.typeText('Code', code);

    expect(await app.findByText('That code has expired. Ask for a new one.')).toBeOnTheScreen();
  });

  it('can be resent at once when a lost reply has used it up', async () => {
    const { app, address, code } = await openCodeScreen();
    dropNextReply('verifyCode');
    await app.typeText('Code', code);
    await app.findByText(/taking too long/);
    await app.pressButton('Sign in');
    await app.findByText('That code has expired. Ask for a new one.');

    await app.pressButton('Send a new code');
    await app.typeText('Code', await waitForCode(address, 2));

    await expectOnboarding(app);
  });

  it('signs in on a retry when the connection fails after it was accepted', async () => {
    const { app, code } = await openCodeScreen();
    const originalFetch = globalThis.fetch;
    jest.spyOn(globalThis, 'fetch').mockImplementationOnce(async (url, options) => {
      app.device.setOnline(false);
      return originalFetch(url, options);
    });
    await app.typeText('Code', code);
    await app.findByText("You're offline. Connect and try again.");
    app.device.setOnline(true);

    await app.pressButton('Sign in');

    await expectOnboarding(app);
  });

  it('has no resend countdown while the contact is locked', async () => {
    const { app, code, codeRecord } = await openCodeScreen();
    await codeRecord.update({ lockedUntil: Date.now() + minutesToMilliseconds(15) });

    await app.typeText('Code', code);

    await app.findByText(/^Too many wrong codes/);
    await waitFor(() => expect(app.queryByText(/^Send a new code in/)).toBeNull());
  });

  it('locks the contact for 15 minutes at the fifth wrong attempt', async () => {
    const { app, wrongCode } = await openCodeScreen();
    for (const remainingAttemptCount of [4, 3, 2, 1]) {
      await app.typeText('Code', wrongCode);
      await app.findByText(`That code isn't right. Tries left: ${remainingAttemptCount}.`);
    }

    await app.typeText('Code', wrongCode);

    expect(await app.findByText('Too many wrong codes. Try again in 15 min.')).toBeOnTheScreen();
  });
});
