import type { RunningApp } from './app';
import { waitForCode } from './inbox';

export async function requestCodeByEmail(app: RunningApp, address: string) {
  await app.pressTab('E-mail');
  await app.typeText(/^E-mail address/, address);
  await app.pressCheckbox(/^Agree to/);
  await app.pressButton('Send code');
}

export async function signInByEmail(app: RunningApp, address: string) {
  await requestCodeByEmail(app, address);
  await app.typeText('Code', await waitForCode(address));
}
