import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { colors, sizes, spacing } from '@/constants/theme';

interface SectionProps {
  heading: string;
  /** One paragraph a line. */
  body: string;
}

function Paragraphs({ text }: { text: string }): ReactElement {
  return (
    <Column gap="sm">
      {text.split('\n').map((paragraph) => (
        <AppText key={paragraph} color={colors.textSecondary} selectable>
          {paragraph}
        </AppText>
      ))}
    </Column>
  );
}

export function PolicySection({ heading, body }: SectionProps): ReactElement {
  return (
    <Card isSolid>
      <AppText role="heading" variant="subheading">
        {heading}
      </AppText>
      <Paragraphs text={body} />
    </Card>
  );
}

/** A question whose answer shows once it is pressed. */
export function HelpSection({ heading, body }: SectionProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card isSolid={isExpanded} style={[styles.help, isExpanded && styles.expanded]}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row style={styles.questionRow}>
          <AppText variant="label" style={styles.question}>
            {heading}
          </AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.textSecondary} />
        </Row>
      </Touchable>
      {isExpanded && <Paragraphs text={body} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  help: { gap: 0, paddingVertical: 0 },
  expanded: { paddingBottom: spacing.lg },
  questionRow: { minHeight: sizes.button, paddingVertical: spacing.md },
  question: { flex: 1 },
});
