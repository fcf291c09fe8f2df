import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './layout';

/** Wraps chips onto as many lines as they need. Their touch targets provide the line spacing. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="sm" isWrapping style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0 } });
