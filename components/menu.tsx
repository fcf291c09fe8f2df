import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { colors, spacing, type Tone } from '@/constants/theme';

import { AppText } from './app-text';
import { Card, Divider } from './card';
import { Icon, type IconName } from './icon';
import { IconBadge } from './icon-badge';
import { Column, Row } from './layout';
import { Touchable } from './touchable';

/** A card of `MenuItem` and `MenuSwitch` rows. */
export function Menu({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.menu}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface MenuRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  /** The current value, or a short explanation. */
  detail?: string;
}

export function MenuRow({
  icon,
  tone,
  title,
  detail,
  children,
}: MenuRowProps & { children?: ReactNode }): ReactElement {
  return (
    <Row style={styles.row}>
      <IconBadge icon={icon} tone={tone} />
      <Column isFlexible style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" color={colors.textSecondary}>
            {detail}
          </AppText>
        )}
      </Column>
      {children}
    </Row>
  );
}

export function MenuItem({
  onPress,
  ...rowProps
}: MenuRowProps & { onPress(): void }): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <MenuRow {...rowProps}>
        <Icon name="chevron-forward" color={colors.textSecondary} />
      </MenuRow>
    </Touchable>
  );
}

interface MenuSwitchProps extends MenuRowProps {
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

export function MenuSwitch({
  isOn,
  isDisabled,
  onChange,
  ...rowProps
}: MenuSwitchProps): ReactElement {
  return (
    <MenuRow {...rowProps}>
      <Switch
        aria-label={rowProps.title}
        value={isOn}
        disabled={isDisabled}
        onValueChange={onChange}
        thumbColor={colors.text}
        trackColor={{ false: colors.controlBorder, true: colors.success }}
      />
    </MenuRow>
  );
}

const styles = StyleSheet.create({
  menu: { gap: 0, paddingVertical: spacing.xs },
  row: { paddingVertical: spacing.md },
  text: { gap: 2 },
});
