import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { BackHeader } from '@/components/headers';
import { Screen } from '@/components/screen';
import { MAX_COMMENT_LENGTH, RATED_SKILLS } from '@/domain/feedback';
import { acceptsFeedback } from '@/domain/session';
import { useSessionTimeLabel } from '@/hooks/booking/use-session-time-label';
import {
  type FeedbackSource,
  useFeedbackEditor,
  useFeedbackSource,
} from '@/hooks/teaching/use-feedback-form';

import { Hint } from './hint';
import { LearnerRow } from './learner-row';
import { LimitedField } from './limited-field';
import { LoadingScreen } from './loading-screen';
import { PracticeWordsField } from './practice-words-field';
import { RatingField } from './rating-field';

export function FeedbackFormScreen({
  route,
}: StaticScreenProps<{ sessionId: string }>): ReactElement {
  const { t } = useTranslation();
  const title = t('teaching.feedback.title');
  const query = useFeedbackSource(route.params.sessionId);
  if (!query.data) return <LoadingScreen title={title} query={query} />;
  if (acceptsFeedback(query.data.session)) return <FeedbackFields source={query.data} />;
  return (
    <Screen header={<BackHeader title={title} />}>
      <EmptyState
        icon="create"
        tone="tutor"
        title={t('teaching.feedback.closedTitle')}
        hint={t('teaching.feedback.closedHint')}
      />
    </Screen>
  );
}

function FeedbackFields({ source }: { source: FeedbackSource }): ReactElement {
  const { t } = useTranslation();
  const { session } = source;
  const editor = useFeedbackEditor(source);
  const { draft, changeDraft } = editor;

  return (
    <Screen
      header={<BackHeader title={t('teaching.feedback.title')} />}
      footer={
        <Button
          label={t('teaching.feedback.send')}
          isBusy={editor.isSending}
          onPress={editor.sendDraft}
        />
      }
    >
      <LearnerRow session={session} time={useSessionTimeLabel()(session.startAt)} />
      <Hint text={t('teaching.feedback.draftNote')} />
      <Card>
        {RATED_SKILLS.map((skill) => (
          <RatingField
            key={skill}
            skill={skill}
            value={draft[skill]}
            isValidated={editor.isRefused}
            onChange={(rating) => changeDraft({ [skill]: rating })}
          />
        ))}
      </Card>
      <LimitedField
        label={t('teaching.feedback.comment')}
        placeholder={t('teaching.feedback.commentPlaceholder')}
        value={draft.comment}
        maxCharacterCount={MAX_COMMENT_LENGTH}
        multiline
        readOnly={editor.isSending}
        onChangeText={(comment) => changeDraft({ comment })}
      />
      <PracticeWordsField
        editor={editor}
        forgottenWords={session.learnerSummary?.forgottenWords ?? []}
      />
    </Screen>
  );
}
