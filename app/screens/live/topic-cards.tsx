import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { SectionHeading } from '@/components/headers';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { Tag } from '@/components/tag';
import { Touchable } from '@/components/touchable';
import { useIsShortScreen } from '@/components/use-screen-size';
import { colors, sizes, spacing } from '@/constants/theme';
import type { Topic, TopicCard } from '@/domain/content/speaking';
import { orderTopicCards } from '@/domain/topic-cards';
import { useCatalog } from '@/hooks/use-catalog';

import { RetryNotice } from '../booking/retry-notice';

interface TopicCardsProps {
  topic: Topic;
  startAt: number;
}

export function TopicCards({ topic, startAt }: TopicCardsProps): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog('topicCards');
  const [cardIndex, setCardIndex] = useState(0);
  const cardSet = catalog.data?.find(({ id }) => id === topic);
  const cards = orderTopicCards(cardSet?.cards ?? [], startAt);
  const card = cards[cardIndex];

  if (!card) return <RetryNotice query={catalog} />;

  const moveCardIndex = (offset: number): void =>
    setCardIndex((cardIndex + offset + cards.length) % cards.length);

  return (
    <Card style={styles.card}>
      <Row style={styles.pager}>
        <View style={styles.tag}>
          <Tag
            color={colors.accent}
            label={t('live.topicCard.tag', { topic: t(`common.topics.${topic}`) })}
          />
        </View>
        <IconButton
          isPlain
          icon="chevron-back"
          label={t('live.topicCard.previous')}
          onPress={() => moveCardIndex(-1)}
        />
        <AppText variant="caption" color={colors.textSecondary}>
          {`${cardIndex + 1} / ${cards.length}`}
        </AppText>
        <IconButton
          isPlain
          icon="chevron-forward"
          label={t('live.topicCard.next')}
          onPress={() => moveCardIndex(1)}
        />
      </Row>
      <CardSummary card={card} />
    </Card>
  );
}

/** The card's opening lines. Pressing them shows the whole card. */
function CardSummary({ card }: { card: TopicCard }): ReactElement {
  const { t } = useTranslation();
  const isShort = useIsShortScreen();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('live.topicCard.open', { title: card.title })}
        onPress={() => setIsOpen(true)}
        style={styles.summary}
      >
        <Row gap="sm">
          <AppText variant="label" face="bold" numberOfLines={1} style={styles.text}>
            {card.title}
          </AppText>
          <Icon name="expand" size={16} color={colors.textSecondary} />
        </Row>
        <AppText variant={isShort ? 'caption' : 'body'} numberOfLines={isShort ? 2 : 3}>
          {card.prompts[0]}
        </AppText>
        {!isShort && (
          <AppText variant="caption" color={colors.accent} numberOfLines={1}>
            {card.phrases[0]}
          </AppText>
        )}
      </Touchable>
      {isOpen && <CardSheet card={card} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function CardSheet({ card, onClose }: { card: TopicCard; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={card.title} onClose={onClose}>
      <SectionHeading title={t('live.topicCard.prompts')} />
      {card.prompts.map((prompt, index) => (
        <Row key={prompt} style={styles.prompt}>
          <AppText face="bold" color={colors.accent} style={styles.number}>
            {index + 1}
          </AppText>
          <AppText style={styles.text}>{prompt}</AppText>
        </Row>
      ))}
      <SectionHeading title={t('live.topicCard.phrases')} />
      <Card isSolid>
        <Column gap="sm">
          {card.phrases.map((phrase) => (
            <AppText key={phrase} variant="label">
              {phrase}
            </AppText>
          ))}
        </Column>
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs, paddingBottom: spacing.md },
  pager: { gap: 0, marginRight: -spacing.md },
  tag: { flex: 1, alignItems: 'flex-start' },
  summary: { minHeight: sizes.touchTarget, gap: spacing.xs },
  prompt: { alignItems: 'flex-start' },
  number: { fontVariant: ['tabular-nums'] },
  text: { flex: 1 },
});
