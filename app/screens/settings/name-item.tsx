import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { MenuItem } from '@/components/menu';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { useProfile } from '@/contexts/account-context';
import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH } from '@/domain/profile';
import { useProfileChange } from '@/hooks/settings/use-profile-change';

export function NameItem(): ReactElement {
  const { t } = useTranslation();
  const { displayName } = useProfile();
  const profileChange = useProfileChange();
  const [isOpen, setIsOpen] = useState(false);
  // The draft outlives the sheet, so a stray tap on the backdrop loses nothing.
  const [draft, setDraft] = useState<string | null>(null);
  const text = draft ?? displayName;
  const name = displayNameSchema.safeParse(text);
  const isTooLong = !name.success && text.trim() !== '';

  const saveName = (): void => {
    if (!name.success) return;
    const onSuccess = (): void => {
      setIsOpen(false);
      setDraft(null);
    };
    profileChange.mutate({ displayName: name.data }, { onSuccess });
  };

  return (
    <>
      <MenuItem
        icon="person"
        tone="writing"
        title={t('settings.name')}
        detail={displayName || t('plan.notSet')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('settings.name')}
          onClose={() => setIsOpen(false)}
          footer={
            <Button
              label={t('common.save')}
              isDisabled={!name.success}
              isBusy={profileChange.isPending}
              onPress={saveName}
            />
          }
        >
          <TextField
            label={t('onboarding.name')}
            value={text}
            onChangeText={setDraft}
            onSubmitEditing={saveName}
            autoFocus
            autoCorrect={false}
            returnKeyType="done"
            errorText={
              isTooLong ? t('onboarding.nameTooLong', { max: MAX_DISPLAY_NAME_LENGTH }) : null
            }
          />
        </Sheet>
      )}
    </>
  );
}
