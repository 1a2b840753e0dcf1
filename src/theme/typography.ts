import type { TextStyle } from 'react-native';

/** PostScript names, which are also the file names, so that both platforms resolve them. */
export const FONTS = {
  heading: 'Fraunces-SemiBold',
  regular: 'Figtree-Regular',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
};

const FIGURE_STYLE: TextStyle = { fontFamily: FONTS.bold, fontVariant: ['tabular-nums'] };

export const TYPOGRAPHY = {
  instruction: { fontFamily: FONTS.heading, fontSize: 50, lineHeight: 58, letterSpacing: -0.5 },
  instructionSmall: { fontFamily: FONTS.heading, fontSize: 38, lineHeight: 44 },
  title: { fontFamily: FONTS.heading, fontSize: 30, lineHeight: 36 },
  headline: { fontFamily: FONTS.heading, fontSize: 25, lineHeight: 31 },
  section: { fontFamily: FONTS.heading, fontSize: 21, lineHeight: 27 },
  cardTitle: { fontFamily: FONTS.heading, fontSize: 19, lineHeight: 25 },
  lead: { fontFamily: FONTS.semiBold, fontSize: 20, lineHeight: 26 },
  article: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 27 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  countdown: { ...FIGURE_STYLE, fontSize: 76, lineHeight: 80, letterSpacing: -2 },
  dose: { ...FIGURE_STYLE, fontSize: 44, lineHeight: 52 },
  figure: { ...FIGURE_STYLE, fontSize: 26, lineHeight: 32 },
  stat: { ...FIGURE_STYLE, fontSize: 19, lineHeight: 24 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 36;

/** Body text doubles with the system text size. Text that is already large grows less. */
export function getMaxFontScale(variant: TextVariant): number {
  const scaleToMaxSize = MAX_SCALED_FONT_SIZE / TYPOGRAPHY[variant].fontSize;
  return Math.max(1, Math.min(MAX_FONT_SCALE, scaleToMaxSize));
}

/** The size of `variant` at `scale`, which is limited to the variant's maximum font scale. */
export function scaleTypography(variant: TextVariant, scale: number) {
  const { fontSize, lineHeight } = TYPOGRAPHY[variant];
  const limitedScale = Math.min(scale, getMaxFontScale(variant));
  return { fontSize: fontSize * limitedScale, lineHeight: lineHeight * limitedScale };
}
