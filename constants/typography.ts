import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Montserrat_400Regular } from '@expo-google-fonts/montserrat/400Regular';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';

export const FONT_FILES = {
  BebasNeue_400Regular,
  Inter_400Regular,
  Montserrat_400Regular,
  Montserrat_600SemiBold,
  Montserrat_700Bold,
};

/** Each face, with the system font weight that stands in for it in Chinese text. */
export const FACES = {
  regular: { fontFamily: 'Montserrat_400Regular', fontWeight: '400' },
  semibold: { fontFamily: 'Montserrat_600SemiBold', fontWeight: '600' },
  bold: { fontFamily: 'Montserrat_700Bold', fontWeight: '700' },
  display: { fontFamily: 'BebasNeue_400Regular', fontWeight: '700' },
  /** Montserrat lacks θ, ɒ and ː. */
  phonetic: { fontFamily: 'Inter_400Regular', fontWeight: '400' },
} as const;
export type Face = keyof typeof FACES;

export const TEXT_VARIANTS = {
  hero: { face: 'display', fontSize: 72, lineHeight: 80 },
  display: { face: 'display', fontSize: 40, lineHeight: 44 },
  figure: { face: 'display', fontSize: 30, lineHeight: 34 },
  headword: { face: 'bold', fontSize: 40, lineHeight: 50 },
  title: { face: 'bold', fontSize: 26, lineHeight: 34 },
  heading: { face: 'bold', fontSize: 21, lineHeight: 29 },
  subheading: { face: 'bold', fontSize: 17, lineHeight: 24 },
  label: { face: 'semibold', fontSize: 15, lineHeight: 21 },
  reading: { face: 'regular', fontSize: 17, lineHeight: 27 },
  body: { face: 'regular', fontSize: 15, lineHeight: 22 },
  phonetic: { face: 'phonetic', fontSize: 16, lineHeight: 22 },
  caption: { face: 'regular', fontSize: 13, lineHeight: 18 },
  tag: { face: 'semibold', fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, { face: Face; fontSize: number; lineHeight: number }>;
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The largest system text size that the layouts are built for. */
export const MAX_FONT_SCALE = 1.5;
