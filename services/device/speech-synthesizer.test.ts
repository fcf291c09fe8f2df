import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import { createSpeechSynthesizer } from './speech-synthesizer';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const CHINESE_VOICE = { identifier: 'tingting', language: 'zh-CN' };
const VOICES = [
  CHINESE_VOICE,
  { identifier: 'com.apple.speech.synthesis.voice.Bells', language: 'en-US' },
  { identifier: 'en-us-x-sfg-network', language: 'en-US' },
  { identifier: 'daniel', language: 'en_GB' },
  { identifier: 'samantha', language: 'en-US' },
];

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValue(VOICES);
  jest.mocked(Speech.speak).mockImplementation((_text, options) => options.onDone());
});
afterEach(() => jest.useRealTimers());

it.each([
  ['us', 'samantha'],
  ['uk', 'daniel'],
] as const)('speaks the %s accent with the voice %s', async (accent, voice) => {
  await createSpeechSynthesizer().speak('book', { accent });

  expect(Speech.speak).toHaveBeenCalledWith(
    'book',
    expect.objectContaining({ language: 'en', voice }),
  );
});

it('speaks although the silent switch is on', async () => {
  await createSpeechSynthesizer().speak('book', { accent: 'us' });

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});

it('rejects with no-voice when no English voice is installed', async () => {
  jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValue([CHINESE_VOICE]);

  await expect(createSpeechSynthesizer().speak('book', { accent: 'us' })).rejects.toMatchObject({
    reason: 'no-voice',
  });
});

it.each(['getAvailableVoicesAsync', 'speak'] as const)(
  'rejects with no-voice when %s hangs',
  async (method) => {
    jest.mocked(Speech[method]).mockImplementation(() => new Promise(() => {}));

    const outcome = createSpeechSynthesizer()
      .speak('book', { accent: 'us' })
      .catch((error) => error);
    await jest.advanceTimersByTimeAsync(4000);

    expect(await outcome).toMatchObject({ reason: 'no-voice' });
  },
);

it('stays silent when stopped before the voices are listed', async () => {
  const synthesizer = createSpeechSynthesizer();

  const speaking = synthesizer.speak('book', { accent: 'us' });
  synthesizer.stop();
  await speaking;

  expect(Speech.speak).not.toHaveBeenCalled();
});

it('resolves when stopped before the voice has started', async () => {
  jest.mocked(Speech.speak).mockImplementation(() => {});
  const synthesizer = createSpeechSynthesizer();
  const speaking = synthesizer.speak('book', { accent: 'us' });
  await jest.advanceTimersByTimeAsync(0);

  synthesizer.stop();

  await expect(speaking).resolves.toBeUndefined();
});
