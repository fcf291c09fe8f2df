import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { ChoiceSheet } from '@/components/choice-sheet';
import { BackHeader } from '@/components/headers';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { colors } from '@/constants/theme';
import type { AnswerSheet } from '@/hooks/exercises/use-answer-sheet';
import { PASSAGE_FONT_SIZES, usePassageFontSize } from '@/hooks/exercises/use-passage-font-size';
import { useStudyTimer } from '@/hooks/use-study-timer';

import { LookupText } from '../words/lookup-text';
import { AnswerSheetActions, AnswerSheetView } from './answer-sheet-view';

const LINE_HEIGHT_RATIO = 1.6;
const FONT_SIZE_NAMES = ['small', 'medium', 'large', 'extraLarge'] as const;

export function ReadingExercise({
  sheet,
  passage,
}: {
  sheet: AnswerSheet;
  passage: string;
}): ReactElement {
  const { t } = useTranslation();
  const recordActivity = useStudyTimer();
  const [fontSize] = usePassageFontSize();
  const textStyle = { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) };
  const paragraphs = passage.trim().split(/\n\s*\n/);

  return (
    <Screen
      isScrollable={false}
      onTouchStart={recordActivity}
      header={<BackHeader title={t('exercises.listTitles.reading')} action={<FontSizeButton />} />}
      footer={<AnswerSheetActions sheet={sheet} />}
    >
      <AnswerSheetView sheet={sheet}>
        <Card isSolid>
          <AppText role="heading" variant="heading">
            {sheet.exercise.title}
          </AppText>
          {paragraphs.map((paragraph, index) => (
            <LookupText key={index} text={paragraph} style={textStyle} />
          ))}
          <AppText variant="caption" color={colors.textSecondary}>
            {t('exercises.lookupHint')}
          </AppText>
        </Card>
      </AnswerSheetView>
    </Screen>
  );
}

function FontSizeButton(): ReactElement {
  const { t } = useTranslation();
  const [fontSize, setFontSize] = usePassageFontSize();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="text" label={t('exercises.fontSize')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ChoiceSheet
          title={t('exercises.fontSize')}
          choices={FONT_SIZE_NAMES.map((name) => ({
            value: PASSAGE_FONT_SIZES[name],
            label: t(`exercises.fontSizes.${name}`),
          }))}
          value={fontSize}
          onChange={setFontSize}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
