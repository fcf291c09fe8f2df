import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconBadge } from '@/components/icon-badge';
import { Column, Row } from '@/components/layout';
import { colors } from '@/constants/theme';
import { usePermissionRecovery } from '@/hooks/use-permission-recovery';
import type { PermissionKind } from '@/services/device/permissions';

interface PermissionDeniedProps {
  kind: PermissionKind;
  /** Why the screen needs the permission. */
  hint: string;
  /** Called once the permission is granted. */
  onRetry(): void;
}

const ICONS = { microphone: 'mic-off', camera: 'videocam-off' } as const;

/** Explains a denied permission, and links to the system settings. */
export function PermissionDenied({ kind, hint, onRetry }: PermissionDeniedProps): ReactElement {
  const { t } = useTranslation();
  const { openSettings, retry } = usePermissionRecovery(kind, onRetry);
  const titleKey = retry.data === false ? 'stillDenied' : 'denied';

  return (
    <Card isSolid>
      <Row>
        <IconBadge icon={ICONS[kind]} tone="scenarios" isRound />
        <Column isFlexible>
          <AppText role="heading" aria-live="polite" variant="subheading">
            {t(`common.permissions.${kind}.${titleKey}`)}
          </AppText>
        </Column>
      </Row>
      <AppText color={colors.textSecondary}>{hint}</AppText>
      <Column gap="xs">
        <Button label={t('common.openSettings')} onPress={() => openSettings.mutate()} />
        <Button
          variant="text"
          label={t('common.retry')}
          isBusy={retry.isPending}
          onPress={() => retry.mutate()}
        />
      </Column>
    </Card>
  );
}
