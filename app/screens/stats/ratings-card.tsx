import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Line } from 'react-native-svg';

import { AppText } from '@/components/app-text';
import { Column, Row, Spacer } from '@/components/layout';
import { colors, gradients } from '@/constants/theme';
import {
  type Feedback,
  MAX_RATING,
  MIN_RATING,
  RATED_SKILLS,
  type RatedSkill,
} from '@/domain/feedback';
import { useDateFormat } from '@/hooks/use-date-format';

import { ChartCard } from './chart-card';

const CHART_HEIGHT = 60;
const DOT_RADIUS = 4;
/** Keeps the first and the last dot inside the chart. */
const EDGE_PERCENT = 3;
const GRID_RATINGS = [MIN_RATING, (MIN_RATING + MAX_RATING) / 2, MAX_RATING];
const SKILL_COLORS: Record<RatedSkill, string> = {
  fluency: colors.accent,
  pronunciation: colors.warning,
  vocabulary: gradients.stats[0],
};

function getY(rating: number): number {
  const fraction = (MAX_RATING - rating) / (MAX_RATING - MIN_RATING);
  return DOT_RADIUS + fraction * (CHART_HEIGHT - 2 * DOT_RADIUS);
}

function getX(index: number, pointCount: number): string {
  const fraction = pointCount === 1 ? 1 : index / (pointCount - 1);
  return `${EDGE_PERCENT + fraction * (100 - 2 * EDGE_PERCENT)}%`;
}

/** `feedback` is newest first. Each skill has its own line, because equal ratings would overlap. */
export function RatingsCard({ feedback }: { feedback: Feedback[] }): ReactElement | null {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const history = [...feedback].reverse();
  const [oldest, newest] = [history[0], feedback[0]];
  if (!oldest || !newest) return null;

  return (
    <ChartCard
      title={t('stats.ratings')}
      hint={t('stats.ratingsHint', { count: history.length, max: MAX_RATING })}
    >
      {RATED_SKILLS.map((skill) => (
        <RatingLine key={skill} skill={skill} ratings={history.map((item) => item[skill])} />
      ))}
      <Row>
        <AppText variant="caption" color={colors.textSecondary}>
          {oldest !== newest && formatDate(oldest.createdAt, 'day')}
        </AppText>
        <Spacer />
        <AppText variant="caption" color={colors.textSecondary}>
          {formatDate(newest.createdAt, 'day')}
        </AppText>
      </Row>
    </ChartCard>
  );
}

function RatingLine({ skill, ratings }: { skill: RatedSkill; ratings: number[] }): ReactElement {
  const { t } = useTranslation();
  const name = t(`stats.skills.${skill}`);
  const color = SKILL_COLORS[skill];
  const points = ratings.map((rating, index) => ({
    x: getX(index, ratings.length),
    y: getY(rating),
  }));

  return (
    <Column
      gap="xs"
      accessible
      role="img"
      aria-label={t('stats.ratingHistory', { skill: name, ratings: ratings.join(', ') })}
    >
      <Row>
        <AppText variant="caption" face="semibold">
          {name}
        </AppText>
        <Spacer />
        <AppText variant="label" face="bold" color={color}>
          {`${ratings[ratings.length - 1]} / ${MAX_RATING}`}
        </AppText>
      </Row>
      <Svg width="100%" height={CHART_HEIGHT}>
        {GRID_RATINGS.map(getY).map((y) => (
          <Line key={y} x1="0%" x2="100%" y1={y} y2={y} stroke={colors.cardBorder} />
        ))}
        {points.map(({ x, y }, index) => {
          const next = points[index + 1];
          return (
            <Fragment key={x}>
              {next && (
                <Line x1={x} y1={y} x2={next.x} y2={next.y} stroke={color} strokeWidth={2} />
              )}
              <Circle cx={x} cy={y} r={DOT_RADIUS} fill={color} />
            </Fragment>
          );
        })}
      </Svg>
    </Column>
  );
}
