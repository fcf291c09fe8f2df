import { waitFor } from '@testing-library/react-native';

import { AppError } from '@/domain/app-error';
import type { Scenario } from '@/domain/content/speaking';
import { TestDevice } from '@/test/support/device';
import { createLearner } from '@/test/support/learners';

import { ScenarioPractice } from './scenario-practice';
import { listDoneScenarioIds } from './scenario-progress-service';

const SCENARIO: Scenario = {
  id: 'greeting',
  publishedAt: 1,
  title: '问候',
  situation: 'greeting',
  topic: 'daily',
  level: 'basic',
  lines: [
    { speaker: 'a', en: 'Hello.', zh: '你好。' },
    { speaker: 'learner', en: 'Hi.', zh: '嗨。' },
    { speaker: 'learner', en: 'Goodbye.', zh: '再见。' },
    { speaker: 'a', en: 'See you.', zh: '回见。' },
  ],
};

async function createPractice() {
  const device = new TestDevice();
  const account = await device.openAccount(await createLearner());
  const practice = new ScenarioPractice(account, SCENARIO, 'uk');
  device.cleanups.push(() => practice.discardRecording());
  return {
    ...device.dependencies,
    account,
    practice,
    listSpokenTexts: () => device.dependencies.speech.speak.mock.calls.map(([text]) => text),
    async recordLine(durationMs = 2000) {
      await practice.startRecording();
      device.clock.advance(durationMs);
      await practice.stopRecording();
    },
  };
}

it("speaks the partner's line and then the model of the learner's, in the accent", async () => {
  const { practice, speech } = await createPractice();

  await practice.startDialogue();

  expect(speech.speak.mock.calls).toEqual([
    ['Hello.', { accent: 'uk' }],
    ['Hi.', { accent: 'uk' }],
  ]);
});

it('plays the recording only after the recorder has stopped', async () => {
  const { clipPlayer, voiceRecorder, recordLine } = await createPractice();
  const playbacks: string[][] = [];
  clipPlayer.play.mockImplementation(async (uri) => playbacks.push([uri, voiceRecorder.state]));

  await recordLine();

  expect(playbacks).toEqual([['file:///cache/recording-1.m4a', 'recorded']]);
});

it('does not play the model while recording', async () => {
  const { practice, listSpokenTexts } = await createPractice();
  await practice.startRecording();

  await practice.playLines(1);

  expect(listSpokenTexts()).toEqual([]);
});

it('cancels the remaining lines when recording starts', async () => {
  const { practice, listSpokenTexts } = await createPractice();

  await Promise.all([practice.startDialogue(), practice.startRecording()]);

  expect(listSpokenTexts()).toEqual(['Hello.']);
});

it('does not start the microphone when the screen closes during the permission prompt', async () => {
  const { practice, voiceRecorder } = await createPractice();
  const start = jest.spyOn(voiceRecorder, 'start');

  await Promise.all([practice.startRecording(), practice.discardRecording()]);

  expect(start).not.toHaveBeenCalled();
});

it('records when the permission is granted before the app is active again', async () => {
  const { practice, permissions, deviceStatus } = await createPractice();
  permissions.request.mockImplementationOnce(async () => {
    deviceStatus.setState({ isForeground: false });
    setImmediate(() => deviceStatus.setState({ isForeground: true }));
    return true;
  });

  await practice.startRecording();

  expect(practice.store.getState().recorder.phase).toBe('recording');
});

it('does not record when the app stays in the background', async () => {
  const { practice, deviceStatus, voiceRecorder } = await createPractice();
  deviceStatus.setState({ isForeground: false });

  await practice.startRecording();

  expect(voiceRecorder.state).toBe('empty');
});

it('rejects a recording of 80 ms', async () => {
  const { practice, recordLine } = await createPractice();

  await recordLine(80);

  expect(practice.store.getState()).toMatchObject({
    recorder: { phase: 'idle' },
    error: { reason: 'recording-too-short' },
  });
});

it('stops a recording at the time limit', async () => {
  const { practice, voiceRecorder } = await createPractice();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'Date'] });
  await practice.startRecording();

  jest.advanceTimersByTime(60_000);
  jest.useRealTimers();

  await waitFor(() => expect(voiceRecorder.state).toBe('recorded'));
});

it('reports a missing voice and leaves the recorder idle', async () => {
  const { practice, speech } = await createPractice();
  speech.speak.mockRejectedValue(new AppError('no-voice'));

  await practice.startDialogue();

  expect(practice.store.getState()).toMatchObject({
    recorder: { phase: 'idle' },
    playbackSource: null,
    error: { reason: 'no-voice' },
  });
});

it('advances one line on a double tap', async () => {
  const { practice, recordLine } = await createPractice();
  await recordLine();

  await Promise.all([practice.completeLine(), practice.completeLine()]);

  expect(practice.store.getState().lineIndex).toBe(2);
});

it('deletes the recording on moving to the next line', async () => {
  const { practice, voiceRecorder, recordLine } = await createPractice();
  await recordLine();

  await practice.completeLine();

  expect(voiceRecorder.state).toBe('empty');
});

it('finishes without a new recording after saving the progress has failed once', async () => {
  const { account, practice, recordLine } = await createPractice();
  await recordLine();
  await practice.completeLine();
  await recordLine();
  jest.spyOn(account, 'editRecords').mockRejectedValueOnce(new Error('Disk is full'));
  await practice.completeLine();

  await practice.completeLine();

  expect(await listDoneScenarioIds(account)).toEqual(['greeting']);
});

it.each([
  [1, []],
  [2, ['greeting']],
])('after %i of 2 lines lists %j as done', async (lineCount, expected) => {
  const { account, practice, recordLine } = await createPractice();

  for (let index = 0; index < lineCount; index += 1) {
    await recordLine();
    await practice.completeLine();
  }

  expect(await listDoneScenarioIds(account)).toEqual(expected);
});
