import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { BackHeader, SectionHeading } from '@/components/headers';
import { Menu, MenuItem } from '@/components/menu';
import { ErrorNotice, Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { useProfile } from '@/contexts/account-context';
import { useDependencies } from '@/contexts/dependencies-context';
import { useOverlays } from '@/contexts/overlay-context';
import { type Topic, topicSchema } from '@/domain/content/speaking';
import { MAX_DISPLAY_NAME_LENGTH } from '@/domain/profile';
import { getTimeZoneLabel } from '@/domain/time-zones';
import {
  type CardDraft,
  MAX_BIO_LENGTH,
  type TutorAccent,
  tutorAccentSchema,
  type TutorProfile,
  tutorProfileSchema,
} from '@/domain/tutor';
import { toggleValues } from '@/domain/weekly-hours';
import {
  type ProfileSource,
  useProfileEditor,
  useProfileSource,
} from '@/hooks/teaching/use-profile-editor';
import { CARD_DRAFT } from '@/services/tutoring/draft-service';

import { Hint } from './hint';
import { LimitedField } from './limited-field';
import { LoadingScreen } from './loading-screen';
import { TimeZonePicker } from './time-zone-picker';

export function CardEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useProfileSource(CARD_DRAFT);
  if (!query.data) return <LoadingScreen title={t('teaching.card.title')} query={query} />;
  return <CardEditor {...query.data} />;
}

function useDefaultProfile(): TutorProfile {
  return {
    name: useProfile().displayName,
    accent: 'us',
    topics: [...topicSchema.options],
    bio: '',
    timeZone: useDependencies().clock.getTimeZone(),
    weeklySlots: [],
    daysOff: [],
  };
}

function CardEditor({ tutor, storedDraft }: ProfileSource<CardDraft>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useOverlays();
  const [isFirstCard] = useState(tutor === null);
  const [hasPressedSave, setHasPressedSave] = useState(false);
  const defaultProfile = useDefaultProfile();
  const profile = tutor ?? defaultProfile;
  const { name, accent, topics, bio, timeZone } = profile;
  const { fields, changeFields, saveFields, isRestored, isSaving } = useProfileEditor({
    profile,
    initialFields: { name, accent, topics, bio, timeZone },
    draftValue: CARD_DRAFT,
    storedDraft,
    onSaved() {
      showToast({ text: t('teaching.card.saved') });
      navigation.dispatch(
        isFirstCard ? StackActions.replace('Availability', {}) : StackActions.pop(),
      );
    },
  });
  const isValid = tutorProfileSchema.safeParse({ ...profile, ...fields }).success;
  const isNameMissing = hasPressedSave && fields.name.trim() === '';

  const handleSave = (): void => {
    setHasPressedSave(true);
    if (isValid) saveFields();
    else showToast({ text: t('teaching.checkFields'), isError: true });
  };

  return (
    <Screen
      header={<BackHeader title={t('teaching.card.title')} />}
      footer={<Button label={t('teaching.card.save')} isBusy={isSaving} onPress={handleSave} />}
    >
      {isRestored && <Notice icon="create" text={t('teaching.unsaved.restored')} />}
      <Hint text={t('teaching.card.intro')} />
      <LimitedField
        label={t('teaching.card.name')}
        value={fields.name}
        maxCharacterCount={MAX_DISPLAY_NAME_LENGTH}
        errorText={isNameMissing ? t('teaching.card.nameRequired') : null}
        autoComplete="name"
        autoCapitalize="words"
        onChangeText={(text) => changeFields({ name: text })}
      />
      <LimitedField
        label={t('teaching.card.bio')}
        placeholder={t('teaching.card.bioPlaceholder')}
        value={fields.bio}
        maxCharacterCount={MAX_BIO_LENGTH}
        multiline
        onChangeText={(text) => changeFields({ bio: text })}
      />
      <AccentField value={fields.accent} onChange={(value) => changeFields({ accent: value })} />
      <TopicsField value={fields.topics} onChange={(value) => changeFields({ topics: value })} />
      <TimeZoneField
        value={fields.timeZone}
        onChange={(value) => changeFields({ timeZone: value })}
      />
    </Screen>
  );
}

interface FieldProps<Value> {
  value: Value;
  onChange(value: Value): void;
}

function AccentField({ value, onChange }: FieldProps<TutorAccent>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('teaching.card.accent')} />
      <ChipRow>
        {tutorAccentSchema.options.map((accent) => (
          <Chip
            key={accent}
            label={t(`booking.accents.${accent}`)}
            tone="tutor"
            isSelected={accent === value}
            onPress={() => onChange(accent)}
          />
        ))}
      </ChipRow>
    </>
  );
}

function TopicsField({ value, onChange }: FieldProps<Topic[]>): ReactElement {
  const { t } = useTranslation();
  const toggleTopic = (topic: Topic): void => {
    const topics = toggleValues(value, [topic]);
    onChange(topicSchema.options.filter((option) => topics.includes(option)));
  };
  return (
    <>
      <SectionHeading title={t('teaching.card.topics')} />
      <ChipRow>
        {topicSchema.options.map((topic) => (
          <Chip
            key={topic}
            label={t(`common.topics.${topic}`)}
            icon={value.includes(topic) ? 'checkmark' : 'add'}
            tone="tutor"
            isSelected={value.includes(topic)}
            onPress={() => toggleTopic(topic)}
          />
        ))}
      </ChipRow>
      {value.length === 0 && <ErrorNotice text={t('teaching.card.topicRequired')} />}
    </>
  );
}

function TimeZoneField({ value, onChange }: FieldProps<string>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SectionHeading title={t('teaching.card.timeZone')} />
      <Menu>
        <MenuItem
          icon="earth"
          tone="tutor"
          title={getTimeZoneLabel(value)}
          detail={t('teaching.card.timeZoneHint')}
          onPress={() => setIsOpen(true)}
        />
      </Menu>
      {isOpen && (
        <TimeZonePicker value={value} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
