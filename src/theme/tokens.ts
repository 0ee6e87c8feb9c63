export const palette = {
  surface: '#FFFFFF',
  muted: '#FAFAFA',
  divider: '#EFEFEF',
  border: '#E6E6E6',
  fieldBorder: '#919191',
  ink: '#111111',
  inkSoft: '#666D7A',
  disabled: '#D1D5DB',
  /** Icons and the route line only: it is too light for text. */
  accent: '#FC5A03',
  /** Orange text, and fills under white text. */
  accentInk: '#CB4802',
  /** The pressed fill, and orange text on `accentWash`. */
  accentDeep: '#B14010',
  accentWash: '#FFF3EC',
  success: '#12853D',
  warning: '#A16707',
  warningWash: '#FFFBEB',
  error: '#DC2626',
  info: '#2563EB',
  scrim: 'rgba(17, 17, 17, 0.4)',
} as const;

export type Colour = keyof typeof palette;

export const gap = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, gutter: 24, section: 32 } as const;

export const corner = { control: 14, card: 18, dialog: 20, sheet: 28, pill: 999 } as const;

export const dropShadow = {
  low: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
  high: { boxShadow: '0 10px 30px rgba(0, 0, 0, 0.16)' },
} as const;

export const iconSize = { xs: 14, sm: 16, md: 20, lg: 24, xl: 32 } as const;

export const motionMs = { usual: 200, slow: 300 } as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET = 44;

export const typeface = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  heading: 'PlusJakartaSans_600SemiBold',
  display: 'PlusJakartaSans_700Bold',
} as const;

export const typeScale = {
  title: { fontFamily: typeface.display, fontSize: 30, lineHeight: 38, letterSpacing: -0.5 },
  headline: { fontFamily: typeface.heading, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: typeface.heading, fontSize: 20, lineHeight: 28 },
  subheading: { fontFamily: typeface.heading, fontSize: 18, lineHeight: 26 },
  body: { fontFamily: typeface.regular, fontSize: 15, lineHeight: 24 },
  strong: { fontFamily: typeface.semibold, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: typeface.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: typeface.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: typeface.medium, fontSize: 12, lineHeight: 18 },
  overline: {
    fontFamily: typeface.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;
