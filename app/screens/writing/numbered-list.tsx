import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Gradient } from '@/components/gradient';
import { Row } from '@/components/layout';
import { colors, radii, spacing } from '@/constants/theme';

export function NumberedList({ items }: { items: string[] }): ReactElement {
  return (
    <Card isSolid style={styles.card}>
      {items.map((item, index) => (
        <Row key={index} style={styles.row}>
          <Gradient tone="writing" style={styles.number}>
            <AppText
              variant="tag"
              face="bold"
              color={colors.textOnBright}
              maxFontSizeMultiplier={1}
              isCentered
            >
              {index + 1}
            </AppText>
          </Gradient>
          <AppText style={styles.text}>{item}</AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { alignItems: 'flex-start' },
  number: { minWidth: spacing.xl, padding: spacing.xs, borderRadius: radii.pill },
  text: { flex: 1 },
});
