export const fontFamilies = {
  display: 'SpaceGrotesk_700Bold',
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'JetBrainsMono_500Medium',
};

const { display, regular, semiBold, bold, mono } = fontFamilies;

export const textVariants = {
  numeral: { fontFamily: display, fontSize: 64, lineHeight: 68 },
  display: { fontFamily: display, fontSize: 32, lineHeight: 37, letterSpacing: -0.6 },
  title: { fontFamily: display, fontSize: 28, lineHeight: 33, letterSpacing: -0.5 },
  key: { fontFamily: display, fontSize: 24, lineHeight: 30 },
  figure: { fontFamily: display, fontSize: 22, lineHeight: 27, letterSpacing: -0.3 },
  heading: { fontFamily: display, fontSize: 19, lineHeight: 24, letterSpacing: -0.2 },
  barTitle: { fontFamily: semiBold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: bold, fontSize: 17, lineHeight: 22 },
  input: { fontFamily: regular, fontSize: 17 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  term: { fontFamily: regular, fontSize: 15, lineHeight: 20 },
  value: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: regular, fontSize: 14, lineHeight: 19 },
  detailStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: semiBold, fontSize: 13, lineHeight: 17 },
  finePrint: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  tab: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  code: { fontFamily: mono, fontSize: 15, lineHeight: 20 },
  codeMedium: { fontFamily: mono, fontSize: 19, lineHeight: 24 },
  codeLarge: { fontFamily: mono, fontSize: 28, lineHeight: 36 },
};

const DEFAULT_MAX_FONT_SCALE = 2;

// As in the platforms' own non-linear scaling, text that is already large grows less, so that a
// word, a code or an amount fits on a line. `tab` is limited by its five fixed columns.
const maxFontScales = {
  numeral: 1,
  display: 1.3,
  title: 1.4,
  key: 1.4,
  figure: 1.6,
  heading: 1.7,
  barTitle: 1.6,
  button: 1.6,
  input: 1.7,
  bodyStrong: 1.8,
  term: 1.8,
  value: 1.8,
  tab: 1.1,
  code: 1.7,
  codeLarge: 1.3,
};

export function getMaxFontScale(variant) {
  return maxFontScales[variant] ?? DEFAULT_MAX_FONT_SCALE;
}
