import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ChipGroup } from '@/components/chip';
import { Sheet } from '@/components/sheet';
import { colors } from '@/constants/theme';
import { locateInSentence } from '@/domain/lookup';
import type { TextSpan } from '@/domain/tokens';
import { usePronunciation } from '@/hooks/use-pronunciation';
import { useLookup } from '@/hooks/words/use-lookup';
import { getErrorMessage } from '@/locales/error-message';

import { WordSheet } from './word-sheet';

interface LookupSheetProps {
  text: string;
  /** A word of `text`. */
  token: TextSpan;
  onClose(): void;
}

/** The entry of a tapped word, with a choice when it has several, as `left` does. */
export function LookupSheet({ text, token, onClose }: LookupSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const location = locateInSentence(text, token);
  const { data: words, error } = useLookup(location.token, location.sentence);
  const [selectedId, setSelectedId] = useState<string>();
  if (!words && !error) return null;

  const wordId = selectedId ?? words?.[0]?.id;
  if (!words || wordId === undefined) {
    const message = error ? getErrorMessage(t, error) : t('vocabulary.lookup.noEntry');
    return <NoEntrySheet title={token.text} message={message} onClose={onClose} />;
  }
  return (
    <WordSheet wordId={wordId} sentence={location.sentence} onClose={onClose}>
      {words.length > 1 && (
        <ChipGroup
          tone="words"
          choices={words.map(({ id, headword }) => ({ value: id, label: headword }))}
          value={wordId}
          onChange={setSelectedId}
        />
      )}
    </WordSheet>
  );
}

interface NoEntrySheetProps {
  title: string;
  message: string;
  onClose(): void;
}

function NoEntrySheet({ title, message, onClose }: NoEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const pronunciation = usePronunciation();
  return (
    <Sheet isBackdropClear title={title} onClose={onClose}>
      <AppText color={colors.textSecondary}>{message}</AppText>
      <Button
        variant="secondary"
        icon="volume-high"
        label={t('vocabulary.lookup.listen')}
        onPress={() => pronunciation.playText(title)}
      />
    </Sheet>
  );
}
