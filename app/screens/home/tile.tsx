import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Gradient } from '@/components/gradient';
import { Icon, type IconName } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { useIsNarrowScreen } from '@/components/use-screen-size';
import { colors, radii, shadows, spacing, type Tone } from '@/constants/theme';

export interface TileProps {
  title: string;
  caption: string;
  icon: IconName;
  tone: Tone;
  onPress(): void;
}

export function Tile({ title, caption, icon, tone, onPress }: TileProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  return (
    <Touchable aria-label={`${title}, ${caption}`} onPress={onPress} style={styles.target}>
      <Gradient tone={tone} style={styles.tile}>
        <View style={styles.text}>
          <AppText
            variant={isNarrow ? 'label' : 'subheading'}
            face="bold"
            numberOfLines={1}
            adjustsFontSizeToFit
            color={colors.textOnBright}
          >
            {title}
          </AppText>
          <AppText variant="tag" color={colors.textOnBright}>
            {caption}
          </AppText>
        </View>
        <Icon name={icon} size={isNarrow ? 28 : 38} />
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, borderRadius: radii.tile, boxShadow: shadows.raised },
  tile: {
    flexGrow: 1,
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
  },
  text: { flex: 1, gap: 2 },
});
