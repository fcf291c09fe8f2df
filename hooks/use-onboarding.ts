import { useState } from 'react';

import { useProfile } from '@/contexts/account-context';
import type { WordBook } from '@/domain/content/word';
import { displayNameSchema, type Goal, type LearnerStage } from '@/domain/profile';
import { DEFAULT_DAILY_NEW, recommendWordBookIds } from '@/domain/study-plan';
import { completeOnboarding } from '@/services/study-plan-service';
import { listWordBooks } from '@/services/words/word-book-service';

import { useAction } from './use-action';
import { useContentQuery } from './use-local-query';
import { usePremiumLock } from './use-premium-lock';
import { useTapGuard } from './use-tap-guard';

export const ONBOARDING_STEPS = ['profile', 'goal', 'book', 'quota'] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

interface Answers {
  name: string;
  stage: LearnerStage | null;
  goal: Goal | null;
  /** Null accepts the recommended book. */
  bookId: string | null;
  dailyNew: number;
}

export interface Onboarding {
  answers: Answers;
  changeAnswers(changes: Partial<Answers>): void;
  /** The recommended book is first, so that the default choice is visible on any screen. */
  books: WordBook[];
  recommendedBook: WordBook | undefined;
  selectedBook: WordBook | undefined;
  step: OnboardingStep;
  stepIndex: number;
  isNameTooLong: boolean;
  canContinue: boolean;
  isSaving: boolean;
  goBack(): void;
  /** Saves the plan after the last step. */
  goForward(): void;
}

export function useOnboarding(): Onboarding {
  const profile = useProfile();
  const isLocked = usePremiumLock();
  const { data: books = [] } = useContentQuery(['wordBooks'], ({ database }) =>
    listWordBooks(database),
  );
  const completion = useAction(completeOnboarding);
  const acceptTap = useTapGuard();
  const [stepIndex, setStepIndex] = useState(0);
  const [answers, setAnswers] = useState<Answers>({
    name: profile.displayName,
    stage: profile.stage,
    goal: profile.goal,
    bookId: null,
    dailyNew: DEFAULT_DAILY_NEW,
  });

  const { stage, goal, dailyNew } = answers;
  const openBooks = books.filter((book) => !isLocked(book));
  const suitableIds = stage && goal ? recommendWordBookIds(stage, goal) : [];
  const recommendedBook =
    suitableIds.flatMap((id) => openBooks.filter((book) => book.id === id))[0] ?? openBooks[0];
  const selectedBook = openBooks.find(({ id }) => id === answers.bookId) ?? recommendedBook;
  const name = displayNameSchema.safeParse(answers.name);
  const step = ONBOARDING_STEPS[stepIndex] ?? 'quota';
  const isStepComplete = {
    profile: name.success && stage !== null,
    goal: goal !== null,
    book: selectedBook !== undefined,
    quota: true,
  };

  return {
    answers,
    changeAnswers: (changes) => setAnswers((current) => ({ ...current, ...changes })),
    books: recommendedBook ? [...new Set([recommendedBook, ...books])] : books,
    recommendedBook,
    selectedBook,
    step,
    stepIndex,
    isNameTooLong: !name.success && answers.name.trim() !== '',
    canContinue: isStepComplete[step],
    isSaving: completion.isPending || completion.isSuccess,
    goBack: () => setStepIndex(stepIndex - 1),
    goForward() {
      if (!acceptTap()) return;
      if (step !== 'quota') return setStepIndex(stepIndex + 1);
      if (!name.success || !selectedBook) return;
      completion.mutate({
        profile: { displayName: name.data, stage, goal },
        book: selectedBook,
        dailyNew,
      });
    },
  };
}
