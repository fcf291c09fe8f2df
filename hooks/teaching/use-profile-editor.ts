import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/contexts/account-context';
import { useOverlays } from '@/contexts/overlay-context';
import type { QueryState } from '@/domain/query-state';
import type { Tutor, TutorProfile } from '@/domain/tutor';
import type { LocalValue } from '@/services/database/local-values';
import { saveTutorProfile } from '@/services/tutoring/tutor-profile-service';

import { useTutor } from '../booking/use-tutors';
import { combineQueries } from '../combine-queries';
import { useAction } from '../use-action';
import { useLastData } from '../use-last-data';
import { useDraftSaver, useStoredDraft } from '../use-stored-draft';

export interface ProfileSource<Fields> {
  tutor: Tutor | null;
  /** The changes that were unsaved when the app last closed. */
  storedDraft: Fields | null;
}

export interface ProfileEditor<Fields> {
  fields: Fields;
  hasChanges: boolean;
  /** True when the editor opened with unsaved changes. */
  isRestored: boolean;
  isSaving: boolean;
  changeFields(changes: Partial<Fields>): void;
  saveFields(): void;
}

interface ProfileEditorOptions<Fields> {
  /** The server's latest profile, which supplies everything outside `Fields`. */
  profile: TutorProfile;
  /** The server's values. */
  initialFields: Fields;
  draftValue: LocalValue<Fields>;
  storedDraft: Fields | null;
  /** Called once the fields on screen are saved. It may leave the screen. */
  onSaved(openSlotCount: number): void;
}

/** Follows the user's card, which is null until first saved. Going offline keeps an editor mounted. */
export function useOwnCard(): QueryState<Tutor | null> {
  return useLastData(useTutor(useAccount().uid));
}

export function useProfileSource<Fields>(
  draftValue: LocalValue<Fields>,
): QueryState<ProfileSource<Fields>> {
  return combineQueries(useOwnCard(), useStoredDraft(draftValue), (tutor, storedDraft) => ({
    tutor,
    storedDraft,
  }));
}

/**
 * Edits a part of the tutor's profile. Unsaved changes are stored on the phone, and leaving the
 * screen asks before discarding them.
 */
export function useProfileEditor<Fields extends Partial<TutorProfile>>({
  profile,
  initialFields,
  draftValue,
  storedDraft,
  onSaved,
}: ProfileEditorOptions<Fields>): ProfileEditor<Fields> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showDialog } = useOverlays();
  const saveDraft = useDraftSaver(draftValue);
  // The spread keeps the key order of `initialFields`, on which `hasChanges` depends.
  const [fields, setFields] = useState({ ...initialFields, ...storedDraft });
  const [savedFields, setSavedFields] = useState<Fields | null>(initialFields);
  const saving = useAction(async (account, changes: Fields) => {
    // A request that fails may still be applied, so the server's values are unknown until a reply.
    setSavedFields(null);
    const result = await saveTutorProfile(account, { ...profile, ...changes });
    setSavedFields(changes);
    return result;
  });
  const hasChanges = JSON.stringify(fields) !== JSON.stringify(savedFields);
  const [isRestored] = useState(hasChanges);

  const storeDraft = useEffectEvent(saveDraft);
  useEffect(() => storeDraft(hasChanges ? fields : null), [fields, hasChanges]);

  usePreventRemove(hasChanges, async ({ data }) => {
    const isDiscarded = await showDialog({
      title: t('teaching.unsaved.title'),
      message: t('teaching.unsaved.message'),
      confirmLabel: t('teaching.unsaved.discard'),
      cancelLabel: t('teaching.unsaved.keep'),
      isDestructive: true,
    });
    if (!isDiscarded) return;
    saveDraft(null);
    navigation.dispatch(data.action);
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
    isRestored,
    isSaving: saving.isPending,
    changeFields: (changes) => setFields((current) => ({ ...current, ...changes })),
    saveFields: () => saving.mutate(fields),
  };
}
