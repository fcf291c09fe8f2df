import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@/components/headers';
import { Column } from '@/components/layout';
import { OptionCard } from '@/components/option-card';
import { Tag } from '@/components/tag';
import { TextField } from '@/components/text-field';
import { colors } from '@/constants/theme';
import { useOverlays } from '@/contexts/overlay-context';
import { MAX_DISPLAY_NAME_LENGTH } from '@/domain/profile';
import type { Onboarding } from '@/hooks/use-onboarding';
import { usePremiumLock } from '@/hooks/use-premium-lock';

import { BookCover } from '../words/book-cover';
import { QuotaPicker } from '../words/quota-picker';
import { QuotaSummary } from '../words/quota-summary';
import { GoalOptions, StageOptions } from './profile-options';

export function ProfileStep({ answers, changeAnswers, isNameTooLong }: Onboarding): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('onboarding.nameHeading')} />
      <TextField
        label={t('onboarding.name')}
        value={answers.name}
        onChangeText={(name) => changeAnswers({ name })}
        autoComplete="name-given"
        autoCorrect={false}
        returnKeyType="done"
        errorText={
          isNameTooLong ? t('onboarding.nameTooLong', { max: MAX_DISPLAY_NAME_LENGTH }) : null
        }
      />
      <SectionHeading title={t('onboarding.stageHeading')} />
      <StageOptions value={answers.stage} onChange={(stage) => changeAnswers({ stage })} />
    </>
  );
}

export function GoalStep({ answers, changeAnswers }: Onboarding): ReactElement {
  return <GoalOptions value={answers.goal} onChange={(goal) => changeAnswers({ goal })} />;
}

export function BookStep({
  books,
  recommendedBook,
  selectedBook,
  changeAnswers,
}: Onboarding): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const isLocked = usePremiumLock();

  return (
    <Column role="radiogroup">
      {books.map((book) => {
        const wordCount = t('words.wordCount', { count: book.wordCount });
        return (
          <OptionCard
            key={book.id}
            title={book.title}
            subtitle={book.premium ? `${wordCount} · ${t('common.member')}` : wordCount}
            leading={<BookCover book={book} />}
            tag={
              book === recommendedBook && (
                <Tag label={t('onboarding.recommended')} color={colors.accent} />
              )
            }
            isSelected={book === selectedBook}
            isLocked={isLocked(book)}
            onPress={() =>
              isLocked(book)
                ? showToast({ text: t('onboarding.lockedBook'), isError: true })
                : changeAnswers({ bookId: book.id })
            }
          />
        );
      })}
    </Column>
  );
}

export function QuotaStep({ answers, changeAnswers, selectedBook }: Onboarding): ReactElement {
  return (
    <>
      <QuotaPicker value={answers.dailyNew} onChange={(dailyNew) => changeAnswers({ dailyNew })} />
      {selectedBook && (
        <QuotaSummary wordCount={selectedBook.wordCount} dailyNew={answers.dailyNew} />
      )}
    </>
  );
}
