import { Fragment, memo, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AppText, type AppTextProps } from '@/components/app-text';
import { colors, gradients, spacing } from '@/constants/theme';
import { splitWords, type TextSpan } from '@/domain/tokens';

import { LookupSheet } from './lookup-sheet';

interface LookupTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
}

/** English text whose words open their dictionary entry. A screen reader reads it as one text. */
export function LookupText({
  text,
  variant = 'reading',
  ...textProps
}: LookupTextProps): ReactElement {
  const tokens = useMemo(() => splitWords(text), [text]);
  const [selectedToken, setSelectedToken] = useState<TextSpan | null>(null);

  return (
    <>
      <AppText variant={variant} {...textProps}>
        {tokens.map((token, index) => (
          <Fragment key={token.start}>
            {text.slice(tokens[index - 1]?.end ?? 0, token.start)}
            <Token token={token} isSelected={token === selectedToken} onSelect={setSelectedToken} />
          </Fragment>
        ))}
        {text.slice(tokens.at(-1)?.end ?? 0)}
      </AppText>
      {selectedToken && tokens.includes(selectedToken) && (
        <LookupSheet text={text} token={selectedToken} onClose={() => setSelectedToken(null)} />
      )}
    </>
  );
}

interface TokenProps {
  token: TextSpan;
  isSelected: boolean;
  onSelect(token: TextSpan): void;
}

/** Memoized, so that a tap re-renders one word. Without `role`, each word is announced as a link. */
const Token = memo(function Token({ token, isSelected, onSelect }: TokenProps): ReactElement {
  return (
    <Text role="none" onPress={() => onSelect(token)} style={isSelected && styles.selected}>
      {token.text}
    </Text>
  );
});

const styles = StyleSheet.create({
  // The face stays the same, so that selecting a word does not reflow the text.
  selected: {
    color: colors.textOnBright,
    backgroundColor: gradients.reading[0],
    borderRadius: spacing.xs,
  },
});
