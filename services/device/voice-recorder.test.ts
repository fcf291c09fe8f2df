import { Platform } from 'react-native';

import { createVoiceRecorder } from './voice-recorder';

const mockEvents: string[] = [];
const mockCreateRecorder = jest.fn();
const mockRecorder = {
  uri: 'file:///cache/Audio/recording-2.m4a',
  prepareToRecordAsync: jest.fn(),
  record: () => mockEvents.push('record'),
  stop: async () => mockEvents.push('stop'),
  release: () => mockEvents.push('release'),
  getStatus: jest.fn(),
};

jest.mock('expo-audio', () => ({
  RecordingPresets: {
    HIGH_QUALITY: { ios: { outputFormat: 'aac ' }, android: { outputFormat: 'mpeg4' } },
  },
  AudioModule: {
    AudioRecorder: function AudioRecorder(options: object) {
      mockCreateRecorder(options);
      return mockRecorder;
    },
  },
  setAudioModeAsync: async ({ allowsRecording }: { allowsRecording: boolean }) =>
    mockEvents.push(`allowsRecording ${allowsRecording}`),
}));

jest.mock('expo-file-system', () => ({
  File: class {
    parentDirectory = {
      list: () =>
        ['recording-1.m4a', 'recording-2.m4a', 'other.m4a'].map((name) => ({
          name,
          delete: () => mockEvents.push(`delete ${name}`),
        })),
    };
  },
}));

beforeEach(() => {
  mockEvents.length = 0;
});

async function startRecorder() {
  const recorder = createVoiceRecorder();
  await recorder.start();
  return recorder;
}

it('turns recording mode off before it returns the recording for playback', async () => {
  const recorder = await startRecorder();

  mockEvents.push(await recorder.stop());

  expect(mockEvents).toEqual([
    'allowsRecording true',
    'record',
    'stop',
    'release',
    'allowsRecording false',
    'file:///cache/Audio/recording-2.m4a',
  ]);
});

it("records with metering, in the platform's format", async () => {
  await startRecorder();

  expect(mockCreateRecorder).toHaveBeenLastCalledWith(
    expect.objectContaining({
      isMeteringEnabled: true,
      outputFormat: Platform.select({ ios: 'aac ', android: 'mpeg4' }),
    }),
  );
});

it.each([
  [-160, 0],
  [-25, 0.5],
  [3, 1],
  [undefined, 0],
])('reports metering %s dB as level %s', async (metering, expected) => {
  const recorder = await startRecorder();
  mockRecorder.getStatus.mockReturnValue({ metering });

  expect(recorder.getLevel()).toBe(expected);
});

it('deletes the recording and those of earlier runs, and no other file', async () => {
  const recorder = await startRecorder();

  await recorder.discard();

  expect(mockEvents.filter((event) => event.startsWith('delete'))).toEqual([
    'delete recording-1.m4a',
    'delete recording-2.m4a',
  ]);
});

it('stops a recording that is discarded while it starts', async () => {
  const recorder = createVoiceRecorder();

  await Promise.all([recorder.start(), recorder.discard()]);

  expect(mockEvents.slice(1, 3)).toEqual(['record', 'stop']);
});

it('rejects with recording-failed and leaves recording mode when the microphone is busy', async () => {
  mockRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('Session is in use'));

  await expect(startRecorder()).rejects.toMatchObject({ reason: 'recording-failed' });
  expect(mockEvents).toEqual(['allowsRecording true', 'release', 'allowsRecording false']);
});

it('rejects with recording-failed when the recorder fails to stop', async () => {
  const recorder = await startRecorder();
  jest.spyOn(mockRecorder, 'stop').mockRejectedValueOnce(new Error('Permission was revoked'));

  await expect(recorder.stop()).rejects.toMatchObject({ reason: 'recording-failed' });
});
