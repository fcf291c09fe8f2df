import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/icon';
import { Row } from '@/components/layout';
import { Tag } from '@/components/tag';
import { colors, gradients } from '@/constants/theme';
import type { Exercise, ExerciseKind } from '@/domain/content/exercise';

export const KIND_ICONS: Record<ExerciseKind, IconName> = { listening: 'headset', reading: 'book' };

/** Each kind's colour for text on a dark surface. */
export const KIND_COLORS: Record<ExerciseKind, string> = {
  listening: gradients.listening[1],
  reading: gradients.reading[0],
};

export function getLevelLabel(t: TFunction, kind: ExerciseKind, level: number): string {
  return t(`exercises.levels.${kind}`, { returnObjects: true })[level - 1] ?? String(level);
}

interface ExerciseTagsProps {
  exercise: Exercise;
  /** Further tags. */
  children?: ReactNode;
}

export function ExerciseTags({ exercise, children }: ExerciseTagsProps): ReactElement {
  const { t } = useTranslation();
  const { kind, edition, examType, level, year, isPastPaper } = exercise;
  const origin = t(isPastPaper ? 'exercises.pastPaper' : 'exercises.practice');
  return (
    <Row gap="xs" isWrapping>
      <Tag
        label={edition === null ? examType : `${edition} · ${examType}`}
        color={KIND_COLORS[kind]}
      />
      <Tag label={getLevelLabel(t, kind, level)} />
      <Tag
        label={year === null ? origin : `${year} ${origin}`}
        color={isPastPaper ? colors.warning : undefined}
      />
      {children}
    </Row>
  );
}
