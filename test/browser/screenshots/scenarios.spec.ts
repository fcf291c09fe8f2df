import { expect } from '@playwright/test';

import { createItemId } from '@/scripts/content/ids';

import { denyCapture } from '../support/permissions';
import { type Phone, test } from '../support/phone';

const LEARNER_LINE_COUNT = 5;

/** Headless Chromium has no voices; this gives it one that finishes each line at once. */
function installSilentVoice(): void {
  const voice = { name: 'Silent', voiceURI: 'silent', lang: 'en-US', localService: true };
  Object.defineProperty(SpeechSynthesisUtterance.prototype, 'voice', { set() {} });
  Object.assign(speechSynthesis, {
    getVoices: () => [voice],
    speak: (utterance: SpeechSynthesisUtterance) => utterance.dispatchEvent(new Event('end')),
  });
}

async function openAirportScenario(phone: Phone, level: 'basic' | 'advanced') {
  await phone.pressButton(`机场问路, ${phone.t(`scenarios.levels.${level}`)}`);
}

async function startRecording(phone: Phone) {
  await phone.pressButton(phone.t('scenarios.myTurn'));
  await phone.expectText(phone.t('scenarios.recording', { duration: '0:01' }));
}

test('scenario dialogue', async ({ phone }) => {
  const { t } = phone;
  await phone.page.addInitScript(installSilentVoice);
  const doneEntries = ['introduction-basic', 'introduction-advanced', 'restaurant-basic'].map(
    (name) => [createItemId('scenarios', name), { done: true, completedAt: Date.now() }],
  );
  await phone.signInAsLearner({ records: { scenarioProgress: Object.fromEntries(doneEntries) } });
  await phone.pressButton(`${t('scenarios.title')},`);
  await phone.expectText(t('common.all'));
  await phone.captureScreen('scenario-list', 'default');
  await phone.pressButton(t('common.topics.travel'));
  await openAirportScenario(phone, 'basic');
  await phone.captureScreen('scenario', 'start');

  for (let lineNumber = 1; lineNumber <= LEARNER_LINE_COUNT; lineNumber += 1) {
    await startRecording(phone);
    if (lineNumber === 2) await phone.captureScreen('scenario', 'recording');
    await phone.pressButton(t('scenarios.stopRecording'));
    await phone.expectText(t('scenarios.recordAgain'));
    if (lineNumber === 3) await phone.captureScreen('scenario', 'recorded');
    await phone.pressButton(
      t(lineNumber === LEARNER_LINE_COUNT ? 'scenarios.finish' : 'scenarios.nextLine'),
    );
  }
  await expect(phone.getControl('button', t('scenarios.tryAdvanced'))).toBeVisible();
  await phone.captureScreen('scenario', 'done');
});

test('scenarios without network, voice or microphone', async ({ phone }) => {
  const { t } = phone;
  await denyCapture(phone.page, 'audio');
  await phone.signInAsLearner();
  await phone.pressButton(`${t('scenarios.title')},`);
  await phone.expectText(t('common.all'));
  await phone.setOffline(true);
  await phone.captureScreen('scenario-list', 'offline');
  await phone.pressButton(t('common.topics.travel'));
  await openAirportScenario(phone, 'advanced');
  await phone.expectText(t('errors.no-voice'));
  await phone.captureScreen('scenario', 'no-voice');
  await phone.pressButton(t('scenarios.myTurn'));
  await phone.expectText(t('scenarios.microphoneHint'));
  await phone.captureScreen('scenario', 'microphone-denied');
});
