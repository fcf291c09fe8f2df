import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/contexts/account-context';
import { useOverlays } from '@/contexts/overlay-context';
import type { QueryState } from '@/domain/query-state';
import type { Tutor, TutorProfile } from '@/domain/tutor';
import { saveTutorProfile } from '@/services/tutoring/tutor-profile-service';

import { useTutor } from '../booking/use-tutors';
import { useAction } from '../use-action';
import { useLastData } from '../use-last-data';

export interface ProfileEditor<Fields> {
  fields: Fields;
  hasChanges: boolean;
  isSaving: boolean;
  changeFields(changes: Partial<Fields>): void;
  saveFields(): void;
}

interface ProfileEditorOptions<Fields> {
  /** The server's latest profile, which supplies everything outside `Fields`. */
  profile: TutorProfile;
  initialFields: Fields;
  /** Called once the fields on screen are saved. It may leave the screen. */
  onSaved(openSlotCount: number): void;
}

/** Follows the user's card, which is null until first saved. Going offline keeps an editor mounted. */
export function useOwnCard(): QueryState<Tutor | null> {
  return useLastData(useTutor(useAccount().uid));
}

/** Edits a part of the tutor's profile, and asks before leaving the screen with unsaved changes. */
export function useProfileEditor<Fields extends Partial<TutorProfile>>({
  profile,
  initialFields,
  onSaved,
}: ProfileEditorOptions<Fields>): ProfileEditor<Fields> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showDialog } = useOverlays();
  const [fields, setFields] = useState(initialFields);
  const [savedFields, setSavedFields] = useState(initialFields);
  const saving = useAction(async (account, changes: Fields) => {
    const result = await saveTutorProfile(account, { ...profile, ...changes });
    setSavedFields(changes);
    return result;
  });
  const hasChanges = JSON.stringify(fields) !== JSON.stringify(savedFields);

  usePreventRemove(hasChanges, async ({ data }) => {
    const isDiscarded = await showDialog({
      title: t('teaching.unsaved.title'),
      message: t('teaching.unsaved.message'),
      confirmLabel: t('teaching.unsaved.discard'),
      cancelLabel: t('teaching.unsaved.keep'),
      isDestructive: true,
    });
    if (isDiscarded) navigation.dispatch(data.action);
  });

  // An edit made during the request is still unsaved, so the editor stays open.
  const handleResult = useEffectEvent((openSlotCount: number) => {
    if (!hasChanges) onSaved(openSlotCount);
  });
  useEffect(() => {
    if (saving.data) handleResult(saving.data.openSlotCount);
  }, [saving.data]);

  return {
    fields,
    hasChanges,
    isSaving: saving.isPending,
    changeFields: (changes) => setFields((current) => ({ ...current, ...changes })),
    saveFields: () => saving.mutate(fields),
  };
}
