/** One family per weight, because on Android a `fontWeight` of 700 drops a loaded font. */
export const FONT = {
  medium: 'Manrope_500Medium',
  semibold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
  heavy: 'Manrope_800ExtraBold',
} as const;

export const TYPE = {
  figure: { fontFamily: FONT.heavy, fontSize: 26, lineHeight: 32 },
  screenTitle: { fontFamily: FONT.heavy, fontSize: 22, lineHeight: 30 },
  recordTitle: { fontFamily: FONT.heavy, fontSize: 20, lineHeight: 27 },
  barTitle: { fontFamily: FONT.bold, fontSize: 18, lineHeight: 24 },
  cardTitle: { fontFamily: FONT.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT.medium, fontSize: 15, lineHeight: 21 },
  compact: { fontFamily: FONT.medium, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: FONT.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT.medium, fontSize: 12, lineHeight: 17 },
} as const;
