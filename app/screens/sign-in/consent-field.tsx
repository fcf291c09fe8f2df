import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { CheckboxMark } from '@/components/checkbox-mark';
import { Row } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { colors, sizes, spacing } from '@/constants/theme';

import type { LegalDocument } from '../legal/documents';

interface ConsentFieldProps {
  hasConsent: boolean;
  onChange(hasConsent: boolean): void;
}

export function ConsentField({ hasConsent, onChange }: ConsentFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={t('auth.consent.label')}
        aria-checked={hasConsent}
        onPress={() => onChange(!hasConsent)}
        style={styles.checkbox}
      >
        <CheckboxMark isChecked={hasConsent} />
      </Touchable>
      <Trans
        t={t}
        i18nKey="auth.consent.text"
        parent={ConsentText}
        components={{
          terms: <DocumentLink document="terms" />,
          privacy: <DocumentLink document="privacy" />,
        }}
      />
    </Row>
  );
}

function ConsentText({ children }: { children?: ReactNode }): ReactElement {
  return (
    <AppText variant="caption" color={colors.textSecondary} style={styles.text}>
      {children}
    </AppText>
  );
}

function DocumentLink({
  document,
  children,
}: {
  document: LegalDocument;
  children?: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <AppText
      role="link"
      variant="caption"
      face="semibold"
      color={colors.accent}
      onPress={() => navigation.navigate('Legal', { document })}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the box, not its larger touch target, with the button above.
  row: { gap: 0, alignItems: 'flex-start', marginLeft: -spacing.md, marginTop: -spacing.xs },
  checkbox: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1, paddingTop: spacing.md },
});
