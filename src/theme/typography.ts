/** One family per weight: Android does not select a weight within a font that is loaded at run time. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TYPE_SCALE = {
  display: { fontSize: 26, lineHeight: 32, letterSpacing: -0.5, weight: 'bold' },
  title: { fontSize: 20, lineHeight: 26, letterSpacing: -0.3, weight: 'bold' },
  header: { fontSize: 17, lineHeight: 22, letterSpacing: -0.2, weight: 'semibold' },
  reading: { fontSize: 16, lineHeight: 24, letterSpacing: 0, weight: 'regular' },
  row: { fontSize: 15, lineHeight: 21, letterSpacing: 0, weight: 'regular' },
  secondary: { fontSize: 14, lineHeight: 20, letterSpacing: 0, weight: 'regular' },
  label: { fontSize: 13, lineHeight: 18, letterSpacing: 0, weight: 'semibold' },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 'regular' },
  micro: { fontSize: 11, lineHeight: 14, letterSpacing: -0.1, weight: 'semibold' },
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;

/** Large type grows less than body text, as in the platforms' own type scales. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.5, title: 1.75 };

/** Upper bound of the system text scale inside shapes of a fixed size, such as day cells and the tab bar. */
export const COMPACT_FONT_SCALE = 1.3;
