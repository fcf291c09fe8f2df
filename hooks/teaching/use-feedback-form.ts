import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/contexts/account-context';
import { useOverlays } from '@/contexts/overlay-context';
import { type Feedback, feedbackFormSchema, MAX_PRACTICE_WORD_COUNT } from '@/domain/feedback';
import { createFeedbackDraft, type FeedbackDraft, splitWordInput } from '@/domain/feedback-draft';
import type { QueryState } from '@/domain/query-state';
import type { Session } from '@/domain/session';
import { getFeedbackDraftValue } from '@/services/tutoring/draft-service';
import { addPracticeWords, sendFeedback } from '@/services/tutoring/feedback-service';

import { useSession, useSessionFeedback } from '../booking/use-sessions';
import { combineQueries } from '../combine-queries';
import { useAction, useErrorToast } from '../use-action';
import { useLastData } from '../use-last-data';
import { useDraftSaver, useStoredDraft } from '../use-stored-draft';

export interface FeedbackSource {
  session: Session;
  sentFeedback: Feedback | null;
  storedDraft: FeedbackDraft | null;
}

export interface FeedbackEditor {
  draft: FeedbackDraft;
  /** Why the last terms were not added. */
  wordError: string | null;
  /** True once a send was refused for an invalid field. */
  isRefused: boolean;
  isSending: boolean;
  changeDraft(changes: Partial<FeedbackDraft>): void;
  changeWordInput(wordInput: string): void;
  addTypedWords(): void;
  addSuggestedWord(headword: string): void;
  sendDraft(): void;
}

/** Loads what the form starts from. Once loaded, the data stays while offline. */
export function useFeedbackSource(sessionId: string): QueryState<FeedbackSource> {
  const draftQuery = useStoredDraft(getFeedbackDraftValue(sessionId));
  const serverQuery = combineQueries(
    useLastData(useSession(sessionId)),
    useLastData(useSessionFeedback(sessionId)),
    (session, sentFeedback) => ({ session, sentFeedback }),
  );
  return combineQueries(serverQuery, draftQuery, (data, storedDraft) => ({ ...data, storedDraft }));
}

/** Stores every change on the phone, so that leaving the form loses nothing. */
export function useFeedbackEditor({
  session,
  sentFeedback,
  storedDraft,
}: FeedbackSource): FeedbackEditor {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  const { showToast } = useOverlays();
  const showErrorToast = useErrorToast();
  const saveDraft = useDraftSaver(getFeedbackDraftValue(session.id));
  const [draft, setDraft] = useState(storedDraft ?? createFeedbackDraft(sentFeedback));
  // The dictionary check is asynchronous, and must not overwrite an edit made while it ran.
  const latestDraft = useRef(draft);
  const [wordError, setWordError] = useState<string | null>(null);
  const [isRefused, setIsRefused] = useState(false);

  function changeDraft(changes: Partial<FeedbackDraft>): void {
    latestDraft.current = { ...latestDraft.current, ...changes };
    setDraft(latestDraft.current);
    saveDraft(latestDraft.current);
  }

  /** The keyboard or the footer can cover the text below the word field, so a toast repeats it. */
  function showWordError(text: string): void {
    setWordError(text);
    showToast({ text, isError: true });
  }

  /** Returns the terms that it could not add. */
  async function addTerms(terms: string[]): Promise<string[]> {
    const { practiceWords, unknownTerms, excessTerms } = await addPracticeWords(
      account.database,
      latestDraft.current.practiceWords,
      terms,
    );
    changeDraft({ practiceWords });
    if (unknownTerms.length > 0) {
      showWordError(t('teaching.feedback.unknownWords', { words: unknownTerms.join(', ') }));
    } else if (excessTerms.length > 0) {
      showWordError(t('teaching.feedback.tooManyWords', { max: MAX_PRACTICE_WORD_COUNT }));
    } else {
      setWordError(null);
    }
    return [...unknownTerms, ...excessTerms];
  }

  /** Leaves the refused terms in the word field. */
  async function addTypedWords(): Promise<void> {
    const { wordInput } = latestDraft.current;
    const refusedTerms = await addTerms(splitWordInput(wordInput));
    const isInputUnchanged = latestDraft.current.wordInput === wordInput;
    if (isInputUnchanged) changeDraft({ wordInput: refusedTerms.join(', ') });
  }

  const sending = useAction(async () => {
    await addTypedWords();
    const form = feedbackFormSchema.safeParse(latestDraft.current).data;
    if (!form || latestDraft.current.wordInput !== '') {
      setIsRefused(true);
      showToast({ text: t('teaching.checkFields'), isError: true });
      return false;
    }
    await sendFeedback(account, session, { form, sentFeedback });
    showToast({ text: t('teaching.feedback.sent') });
    return true;
  });

  return {
    draft,
    wordError,
    isRefused,
    isSending: sending.isPending,
    changeDraft,
    changeWordInput(wordInput) {
      setWordError(null);
      changeDraft({ wordInput });
    },
    addTypedWords: () => void addTypedWords().catch(showErrorToast),
    addSuggestedWord: (headword) => void addTerms([headword]).catch(showErrorToast),
    // A callback passed to `mutate` does not run after the tutor has left the screen.
    sendDraft: () =>
      sending.mutate(undefined, { onSuccess: (isSent) => isSent && navigation.goBack() }),
  };
}
