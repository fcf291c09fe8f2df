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

/** Joins `details` with dots. A line breaks only between two of them. */
export function joinDetails(details: string[]): string {
  return details.map((detail) => detail.replace(/ /g, '\u00a0')).join('\u00a0· ');
}

/** Labels an item as a past paper or as practice, with its year. */
export function OriginTag({
  item,
}: {
  item: Pick<Exercise, 'year' | 'isPastPaper'>;
}): ReactElement {
  const { t } = useTranslation();
  const origin = t(item.isPastPaper ? 'exercises.pastPaper' : 'exercises.practice');
  return (
    <Tag
      label={item.year === null ? origin : `${item.year} ${origin}`}
      color={item.isPastPaper ? colors.warning : undefined}
    />
  );
}

interface ExerciseTagsProps {
  exercise: Exercise;
  /** Further tags. */
  children?: ReactNode;
}

export function ExerciseTags({ exercise, children }: ExerciseTagsProps): ReactElement {
  const { t } = useTranslation();
  const { kind, edition, examType, level } = exercise;
  return (
    <Row gap="xs" isWrapping>
      <Tag
        label={edition === null ? examType : `${edition} · ${examType}`}
        color={KIND_COLORS[kind]}
      />
      <Tag label={getLevelLabel(t, kind, level)} />
      <OriginTag item={exercise} />
      {children}
    </Row>
  );
}
