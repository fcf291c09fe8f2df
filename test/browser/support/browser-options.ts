import { existsSync } from 'node:fs';
import path from 'node:path';

import { EXPO_PORT, LOOPBACK_HOST } from '@/dev/emulator-config';
import { getMiddayTimeZone } from '@/test/fakes/clock';

function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
    )
    .find(existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

const PREVIEW_URL = `http://${LOOPBACK_HOST}:${EXPO_PORT}`;

export const BROWSER_OPTIONS = {
  executablePath: findChromium(),
  args: [
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    '--autoplay-policy=no-user-gesture-required',
    '--disable-gpu',
    '--disable-quic',
  ],
};

export const PHONE_OPTIONS = {
  baseURL: PREVIEW_URL,
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  hasTouch: true,
  timezoneId: getMiddayTimeZone(),
};
