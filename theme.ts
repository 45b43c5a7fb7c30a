const darkColors = {
  background: '#000000',
  surface: '#17191A',
  toast: '#2A2E30',
  outline: '#33383A',
  text: '#FFFFFF',
  secondaryText: '#A8ADAF',
  accent: '#6FB3B5',
  /** Text and icons on an accent or red fill. */
  onAccent: '#000000',
  green: '#4CD07D',
  amber: '#F0B429',
  red: '#FF6B6B',
  target: '#4D9FFF',
  trackEdge: '#0B0C0D',
  trackCenter: '#23282A',
  trackTick: '#596063',
  spectrumMarker: '#FF8C1A',
  spectrumBackground: '#05030C',
  scrim: '#000000B8',
};

export type ColorName = keyof typeof darkColors;

const lightColors: Record<ColorName, string> = {
  background: '#FFFFFF',
  surface: '#F0F3F3',
  toast: darkColors.toast,
  outline: '#C9D0D1',
  text: '#0B0C0D',
  secondaryText: '#545C5E',
  accent: '#1F6F72',
  onAccent: '#FFFFFF',
  green: '#0F7A3A',
  amber: '#8F5F00',
  red: '#C22B2B',
  target: '#0B63D6',
  trackEdge: '#FFFFFF',
  trackCenter: '#DFE6E7',
  trackTick: '#9AA4A6',
  spectrumMarker: '#FF8C1A',
  spectrumBackground: '#05030C',
  scrim: '#0B0C0D80',
};

/**
 * PostScript names, which are also the file names in assets/fonts, so that one
 * value selects the font on iOS and Android. Do not combine with `font-weight`.
 */
export const fonts = {
  regular: 'RoundedMplus1c-Regular',
  medium: 'RoundedMplus1c-Medium',
  bold: 'RoundedMplus1c-Bold',
};

/** The font's ascent plus descent. iOS shifts and clips glyphs at a smaller line height. */
export const LINE_HEIGHT_RATIO = 1.4;

/** `maxScale` limits the system font scale: the larger the text, the less it grows. */
const typography = {
  display: { font: fonts.bold, size: 40, maxScale: 1.15 },
  title: { font: fonts.medium, size: 22, maxScale: 1.3 },
  heading: { font: fonts.medium, size: 18, maxScale: 1.5 },
  button: { font: fonts.medium, size: 16, maxScale: 1.5 },
  body: { font: fonts.regular, size: 16, maxScale: 2 },
  caption: { font: fonts.regular, size: 14, maxScale: 2 },
  footnote: { font: fonts.regular, size: 12, maxScale: 1.5 },
};

export type TextVariant = keyof typeof typography;

const metrics = {
  fonts,
  typography,
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 },
  radii: { small: 6, medium: 10, large: 16 },
  outlineWidth: 2,
  minTouchSize: 48,
  /** Width of single-column content on tablets and in landscape. */
  maxContentWidth: 560,
  /** Heat colours from weak to strong. They contain no orange, which is reserved for the note markers. */
  spectrumColors: [
    '#22104A',
    '#4A1580',
    '#82209B',
    '#C2308F',
    '#F7719B',
    '#FFE3EC',
  ],
};

export const darkTheme = { ...metrics, isDark: true, colors: darkColors };

export type Theme = typeof darkTheme;

export const lightTheme: Theme = {
  ...metrics,
  isDark: false,
  colors: lightColors,
};

declare module 'styled-components/native' {
  export interface DefaultTheme extends Theme {}
}
