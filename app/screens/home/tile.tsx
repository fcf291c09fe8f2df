import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Gradient } from '@/components/gradient';
import { Icon, type IconName } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { colors, radii, shadows, spacing, type Tone } from '@/constants/theme';

/** Below this window width, at normal text size, a title does not fit beside the full-size icon. */
const NARROW_WIDTH = 380;

export interface TileProps {
  title: string;
  caption: string;
  icon: IconName;
  tone: Tone;
  onPress(): void;
}

export function Tile({ title, caption, icon, tone, onPress }: TileProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < NARROW_WIDTH;
  return (
    <Touchable aria-label={`${title}, ${caption}`} onPress={onPress} style={styles.target}>
      <Gradient tone={tone} style={styles.tile}>
        <View style={styles.text}>
          <AppText
            variant={isNarrow ? 'label' : 'subheading'}
            face="bold"
            color={colors.textOnBright}
          >
            {title}
          </AppText>
          <AppText variant="tag" color={colors.textOnBright}>
            {caption}
          </AppText>
        </View>
        <Icon name={icon} size={isNarrow ? 22 : 38} />
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, borderRadius: radii.tile, boxShadow: shadows.raised },
  tile: {
    flexGrow: 1,
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
  },
  text: { flex: 1, gap: 2 },
});
