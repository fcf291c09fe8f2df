export const colors = {
  backgroundTop: '#0A1C3C',
  backgroundBottom: '#324762',
  card: 'rgba(255, 255, 255, 0.07)',
  cardBorder: 'rgba(255, 255, 255, 0.10)',
  /** Round buttons, chips and progress tracks. */
  control: 'rgba(255, 255, 255, 0.12)',
  controlBorder: 'rgba(255, 255, 255, 0.24)',
  outline: 'rgba(255, 255, 255, 0.50)',
  /** For reading, options and error text. */
  solid: '#1E293B',
  sheet: '#1A2F4F',
  tag: 'rgba(10, 28, 60, 0.60)',
  scrim: 'rgba(3, 10, 26, 0.75)',
  video: '#061229',
  text: '#FFFFFF',
  textSecondary: '#CBD5E1',
  textPlaceholder: '#A9B7CA',
  /** Text and icons on any bright fill. */
  textOnBright: '#0A1C3C',
  accent: '#52F7E2',
  success: '#5EEF96',
  successSurface: '#0B4536',
  warning: '#FBBF24',
  warningSurface: 'rgba(251, 191, 36, 0.16)',
  error: '#FCA5A5',
  errorSurface: '#54202E',
  destructive: '#DC2626',
  ownBubble: '#0369A1',
  tabBar: '#FFFFFF',
  tabInactive: '#52627A',
  transparent: 'transparent',
} as const;

export const gradients = {
  primary: ['#52F7E2', '#5EEF96'],
  words: ['#F2CD41', '#E77F00'],
  listening: ['#4FACFE', '#00F2FE'],
  reading: ['#63DC9A', '#52C72B'],
  writing: ['#FF999A', '#FF5CA8'],
  scenarios: ['#FEE140', '#FA709A'],
  tutor: ['#6ADBCE', '#568CD2'],
  stats: ['#A5B4FC', '#C084FC'],
} as const;

/** The name of a bright gradient: the primary action's or a module's. */
export type Tone = keyof typeof gradients;

export const radii = { tag: 8, control: 12, card: 16, tile: 20, sheet: 24, pill: 999 } as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const sizes = { touchTarget: 44, button: 54 } as const;

export const shadows = {
  primary: '0 6px 18px rgba(82, 247, 226, 0.22)',
  raised: '0 4px 10px rgba(0, 0, 0, 0.28)',
} as const;

export const motion = {
  fadeInMs: 300,
  staggerMs: 60,
  pressScale: 0.96,
} as const;
