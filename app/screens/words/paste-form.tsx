import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Column } from '@/components/layout';
import { ErrorNotice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { TextField } from '@/components/text-field';
import { colors } from '@/constants/theme';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import type { PastedList } from '@/hooks/words/use-pasted-list';

const FIELD_BORDERS_HEIGHT = 4;

interface PasteFormProps {
  header: ReactElement;
  list: PastedList;
}

export function PasteForm({ header, list }: PasteFormProps): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();

  const checkList = (): void => {
    if (!list.acceptTap()) return;
    Keyboard.dismiss();
    list.matching.mutate();
  };

  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        <Button
          label={t('vocabulary.paste.preview')}
          isDisabled={list.text.trim() === ''}
          isBusy={list.matching.isPending}
          onPress={checkList}
        />
      }
    >
      {!isKeyboardVisible && (
        <AppText variant="caption" color={colors.textSecondary}>
          {t('vocabulary.paste.hint')}
        </AppText>
      )}
      <ListField list={list} />
      {list.errorText !== null && <ErrorNotice text={list.errorText} />}
    </Screen>
  );
}

/** Fills the space above the keyboard. An explicit height makes a long list scroll inside it. */
function ListField({ list }: { list: PastedList }): ReactElement {
  const { t } = useTranslation();
  const [freeHeight, setFreeHeight] = useState(0);
  return (
    <Column isFlexible onLayout={({ nativeEvent }) => setFreeHeight(nativeEvent.layout.height)}>
      <TextField
        multiline
        label={t('vocabulary.paste.field')}
        placeholder={t('vocabulary.paste.example')}
        value={list.text}
        onChangeText={list.changeText}
        autoCapitalize="none"
        autoCorrect={false}
        style={{ height: Math.max(0, freeHeight - FIELD_BORDERS_HEIGHT) }}
      />
    </Column>
  );
}
