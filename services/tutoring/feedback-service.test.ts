import { waitFor } from '@testing-library/react-native';

import { createFeedbackDraft } from '@/domain/feedback-draft';
import { TestDevice } from '@/test/support/device';
import { retryListenerTests } from '@/test/support/listener-retry';
import { createBookedSession, FEEDBACK_FORM, getSession } from '@/test/support/tutoring';

import { getLocalValue } from '../database/local-values';
import { getFeedbackDraftValue, saveDraft } from './draft-service';
import { sendFeedback, watchRecentSentFeedback } from './feedback-service';
import { watchFeedback } from './session-service';

retryListenerTests();

/** The rules deny feedback on a session that is still booked. */
async function prepareDeniedFeedback() {
  const { tutor, sessionId } = await createBookedSession();
  const account = await new TestDevice().openAccount(tutor);
  const session = await getSession(sessionId);
  const expectDeniedSend = () =>
    expect(
      sendFeedback(account, session, { form: FEEDBACK_FORM, sentFeedback: null }),
    ).rejects.toMatchObject({ reason: 'forbidden' });
  return { account, sessionId, expectDeniedSend };
}

it('keeps the draft when the server denies the feedback', async () => {
  const { account, sessionId, expectDeniedSend } = await prepareDeniedFeedback();
  const draftValue = getFeedbackDraftValue(sessionId);
  await saveDraft(account, draftValue, createFeedbackDraft(FEEDBACK_FORM));

  await expectDeniedSend();

  expect(await getLocalValue(account.database, draftValue)).toMatchObject({ fluency: 4 });
});

it('never reports feedback that the server has not accepted', async () => {
  const { account, sessionId, expectDeniedSend } = await prepareDeniedFeedback();
  const observer = { onData: jest.fn(), onError: jest.fn() };
  const unsubscribeDocument = watchFeedback(account, sessionId, observer);
  const unsubscribeQuery = watchRecentSentFeedback(account, observer);
  await waitFor(() => expect(observer.onData).toHaveBeenCalledWith(null));
  await waitFor(() => expect(observer.onData).toHaveBeenCalledWith([]));

  await expectDeniedSend();
  unsubscribeDocument();
  unsubscribeQuery();

  expect(observer.onData.mock.calls.flat(2).filter(Boolean)).toEqual([]);
});
