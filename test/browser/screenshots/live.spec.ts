import { expect, type Route } from '@playwright/test';
import { minutesToMilliseconds } from 'date-fns';

import { joinSessionContract } from '@/domain/callables/tutoring';
import { listMessageBodies } from '@/test/support/messages';
import { createSessionWithPlan } from '@/test/support/session-with-plan';
import { createMessage, createTutor, FEEDBACK_FORM, moveSession } from '@/test/support/tutoring';

import { denyCapture } from '../support/permissions';
import { type Phone, test } from '../support/phone';

const TUTOR_NAME = 'Emma Wilson';

async function createSession() {
  return createSessionWithPlan({
    tutor: await createTutor({ name: TUTOR_NAME }),
    topic: 'travel',
    startsInMs: minutesToMilliseconds(3),
    learnerSummary: {
      stage: 'junior_secondary',
      goal: 'daily',
      forgottenWords: ['passport', 'luggage', 'straight'],
      lastFeedback: FEEDBACK_FORM,
    },
  });
}

async function openSessionDetail(phone: Phone) {
  const session = await createSession();
  await phone.signIn(session.learner.contact);
  await phone.pressButton(TUTOR_NAME);
  return session;
}

test("learner's call", async ({ phone }) => {
  const { t } = phone;
  const { tutor, sessionId } = await openSessionDetail(phone);
  await phone.pressButton(t('booking.detail.join'));
  await phone.expectText(t('live.waitingFor', { name: TUTOR_NAME }));
  await phone.captureScreen('live-session', 'waiting');

  await moveSession(sessionId, -minutesToMilliseconds(6));
  await tutor.call(joinSessionContract, { sessionId });
  await phone.expectText(t('live.phases.connected'));
  await phone.captureScreen('live-session', 'connected');
  await phone.pressButton(t('live.topicCard.open', { title: '' }));
  await phone.captureScreen('live-session', 'topic-card');
  await phone.pressButton(t('common.close'));

  await phone.pressButton(t('live.controls.mute'));
  await phone.pressButton(t('live.controls.turnCameraOff'));
  await createMessage(sessionId, tutor, 'Try: "I\'d like an aisle seat."');
  await phone.expectText('aisle seat');
  await phone.captureScreen('live-session', 'camera-off');

  const sendLabel = new RegExp(`^${t('live.chat.send')}$`);
  await phone.pressButton(t('live.controls.chat'));
  await phone.typeText(t('live.chat.field'), 'How do you spell that word?');
  await phone.pressButton(sendLabel);
  await expect.poll(() => listMessageBodies(sessionId)).toHaveLength(2);
  await createMessage(sessionId, tutor, 'A-I-S-L-E. The s is silent.');
  await phone.captureScreen('live-session', 'chat');
  await phone.setOffline(true);
  await phone.typeText(t('live.chat.field'), 'Thank you!');
  await phone.pressButton(sendLabel);
  await phone.typeText(t('live.chat.field'), 'I would like a window seat. '.repeat(19));
  await phone.captureScreen('live-session', 'chat-failed');
  await phone.pressButton(t('live.chat.close'));
  await phone.captureScreen('live-session', 'reconnecting');

  await phone.setOffline(false);
  await phone.pressButton(t('live.controls.hangUp'));
  await phone.captureScreen('live-session', 'hang-up');
  await phone.pressButton(t('live.hangUp.complete.confirm'));
  await phone.expectText(t('live.ended.learner.completed'));
  await phone.captureScreen('live-session', 'ended');
});

test("tutor's call", async ({ phone }) => {
  const { t } = phone;
  const { learner, tutor, sessionId } = await createSession();
  await phone.signIn(tutor.contact);
  await phone.pressButton(t('booking.detail.join'));
  await phone.expectText(t('live.waitingFor', { name: 'Mei' }));
  await phone.captureScreen('live-session', 'tutor-waiting');
  await phone.pressButton(t('live.aboutLearner', { name: 'Mei' }));
  await phone.captureScreen('live-session', 'tutor-learner-summary');
  await phone.pressButton(t('common.close'));

  await learner.call(joinSessionContract, { sessionId });
  await moveSession(sessionId, -minutesToMilliseconds(26));
  await phone.expectText(t('live.phases.connected'));
  await phone.captureScreen('live-session', 'tutor-overtime');
  await moveSession(sessionId, -minutesToMilliseconds(30));
  await phone.expectText(t('live.ended.writeFeedback'));
  await phone.captureScreen('live-session', 'tutor-ended');
});

test('connecting, and offline before joining', async ({ phone }) => {
  const { t, page } = phone;
  await openSessionDetail(phone);
  const joinRoute = new Promise<Route>((resolve) => void page.route('**/joinSession', resolve));
  await phone.pressButton(t('booking.detail.join'));
  await phone.expectText(t('live.connectingHint'));
  await phone.captureScreen('live-session', 'connecting');

  await (await joinRoute).abort();
  await phone.expectText(t('errors.unreachable'));
  await phone.captureScreen('live-session', 'unreachable');
  await phone.setOffline(true);
  await phone.pressButton(t('common.retry'));
  await phone.expectText(t('common.offlineTitle'));
  await phone.captureScreen('live-session', 'offline');
});

test('microphone denied', async ({ phone }) => {
  const { t } = phone;
  await denyCapture(phone.page, 'audio');
  await openSessionDetail(phone);
  await phone.pressButton(t('booking.detail.join'));
  await phone.expectText(t('live.microphoneHint', { name: TUTOR_NAME }));
  await phone.captureScreen('live-session', 'microphone-denied');
});

test('camera denied, and an absent tutor', async ({ phone }) => {
  const { t } = phone;
  await denyCapture(phone.page, 'video');
  const { sessionId } = await openSessionDetail(phone);
  await phone.pressButton(t('booking.detail.join'));
  await phone.expectText(t('live.waitingFor', { name: TUTOR_NAME }));
  await phone.captureScreen('live-session', 'camera-denied');

  await phone.pressButton(t('live.controls.hangUp'));
  await phone.captureScreen('live-session', 'leave');
  await moveSession(sessionId, -minutesToMilliseconds(10));
  await phone.pressButton(t('live.hangUp.learnerLeave.confirm'));
  await phone.expectText(t('live.ended.missedTitle'));
  await phone.captureScreen('live-session', 'tutor-absent');
});

test('opened early on a phone whose clock is fast', async ({ phone }) => {
  const { t } = phone;
  await phone.page.clock.setSystemTime(Date.now() + minutesToMilliseconds(4));
  const { sessionId } = await openSessionDetail(phone);
  await moveSession(sessionId, minutesToMilliseconds(8));
  await phone.pressButton(t('booking.detail.join'));
  await phone.expectText(t('live.earlyTitle'));
  await phone.captureScreen('live-session', 'early');
});
