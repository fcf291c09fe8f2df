import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { Row } from '@/components/layout';
import { Tag } from '@/components/tag';
import { colors, spacing } from '@/constants/theme';

import { Hint } from './hint';

interface WordTagsProps {
  title: string;
  headwords: string[];
}

export function WordTags({ title, headwords }: WordTagsProps): ReactElement | null {
  if (headwords.length === 0) return null;
  return (
    <Card isSolid style={styles.card}>
      <Hint text={title} />
      <Row gap="sm" isWrapping>
        {headwords.map((headword, index) => (
          <Tag key={index} label={headword} color={colors.warning} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, padding: spacing.md } });
