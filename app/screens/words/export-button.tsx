import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Sheet } from '@/components/sheet';
import { colors } from '@/constants/theme';
import { MAX_LIST_ENTRY_COUNT } from '@/domain/pasted-list';
import { useStarredWordExport } from '@/hooks/words/use-starred-words';

interface ExportButtonProps {
  searchText: string;
  /** The number of starred words that match `searchText`. */
  wordCount: number;
}

/** Shares the listed words, and asks for a part when one list cannot hold them all. */
export function ExportButton({ searchText, wordCount }: ExportButtonProps): ReactElement {
  const { t } = useTranslation();
  const wordExport = useStarredWordExport(searchText);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const offsets = Array.from(
    { length: Math.ceil(wordCount / MAX_LIST_ENTRY_COUNT) },
    (_, index) => index * MAX_LIST_ENTRY_COUNT,
  );

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('vocabulary.export.title')}
        isDisabled={wordCount === 0}
        onPress={() => (offsets.length > 1 ? setIsSheetOpen(true) : wordExport.mutate(0))}
      />
      {isSheetOpen && (
        <Sheet title={t('vocabulary.export.title')} onClose={() => setIsSheetOpen(false)}>
          <AppText color={colors.textSecondary}>{t('vocabulary.export.hint')}</AppText>
          {offsets.map((offset) => (
            <Button
              key={offset}
              variant="secondary"
              label={t('vocabulary.export.part', {
                first: offset + 1,
                last: Math.min(offset + MAX_LIST_ENTRY_COUNT, wordCount),
              })}
              onPress={() => wordExport.mutate(offset)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
