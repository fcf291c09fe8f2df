import type { IconName } from '@/components/icon';
import type { Scenario, Topic } from '@/domain/content/speaking';

const SITUATION_ICONS = new Map<string, IconName>([
  ['introduction', 'hand-right'],
  ['airport', 'airplane'],
  ['shopping', 'pricetags'],
  ['meeting', 'people'],
  ['hotel', 'bed'],
  ['restaurant', 'restaurant'],
  ['doctor', 'medkit'],
  ['phone', 'call'],
  ['small-talk', 'cafe'],
]);

const TOPIC_ICONS: Record<Topic, IconName> = {
  daily: 'chatbubbles',
  travel: 'earth',
  workplace: 'briefcase',
};

/** A situation without an icon of its own takes its topic's. */
export function getSituationIcon(situation: Scenario['situation'], topic: Topic): IconName {
  return SITUATION_ICONS.get(situation) ?? TOPIC_ICONS[topic];
}
