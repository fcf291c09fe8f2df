import type { ReactElement, ReactNode } from 'react';

import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';

interface StepperRowProps {
  previousLabel: string;
  nextLabel: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep(offset: -1 | 1): void;
  children: ReactNode;
}

/** Shows a day or a month between buttons for the previous and the next one. */
export function StepperRow(props: StepperRowProps): ReactElement {
  const { previousLabel, nextLabel, hasPrevious, hasNext, onStep, children } = props;
  return (
    <Row gap="xs">
      <IconButton
        isPlain
        icon="chevron-back"
        label={previousLabel}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <Column gap="xs" isFlexible isCentered aria-live="polite">
        {children}
      </Column>
      <IconButton
        isPlain
        icon="chevron-forward"
        label={nextLabel}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
