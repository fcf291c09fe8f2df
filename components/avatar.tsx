import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, gradients, radii, type Tone } from '@/constants/theme';
import { getInitials } from '@/domain/initials';

import { AppText } from './app-text';
import { Gradient } from './gradient';
import { Icon } from './icon';

const TONES: Tone[] = ['tutor', 'words', 'writing', 'listening', 'reading', 'stats'];

function getTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TONES[checksum % TONES.length] ?? 'tutor';
}

interface AvatarProps {
  /** Null for a deleted account. */
  name: string | null;
  size?: number;
}

/** A decorative circle of initials, whose colour follows from `name`. */
export function Avatar({ name, size = 52 }: AvatarProps): ReactElement {
  const initials = getInitials(name ?? '');
  const tone = getTone(name ?? '');
  return (
    <View
      aria-hidden
      style={[styles.ring, { width: size, height: size, borderColor: gradients[tone][0] }]}
    >
      <Gradient tone={tone} style={styles.disc}>
        {initials === '' ? (
          <Icon name="person" size={size * 0.45} color={colors.textOnBright} />
        ) : (
          <AppText
            face="bold"
            color={colors.textOnBright}
            maxFontSizeMultiplier={1}
            style={{ fontSize: size * 0.3, lineHeight: size * 0.42 }}
          >
            {initials}
          </AppText>
        )}
      </Gradient>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 2, borderWidth: 2, borderRadius: radii.pill },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
