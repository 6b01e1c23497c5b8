// tailwind.config.js loads this module in Node, so it must not import React Native.

/** Colours that do not depend on the scheme: the brand, and content over gradients or photos. */
const constantColors = {
  white: '#FFFFFF',
  black: '#000000',
  brandNavy: '#0F1F4B',
  brandBlue: '#1D4ED8',
  brandAmber: '#F5B041',
  onBrandMuted: '#DBEAFE',
  onBrandSuccess: '#86EFAC',
  onBrandWarning: '#FDE68A',
  onBrandDanger: '#FECACA',
  accentFill: '#2563EB',
  warningFill: '#F59E0B',
  dangerFill: '#DC2626',
};

/** Each tone has a text colour (`accent`), a background for that text (`accentTint`) and a solid fill. */
const light = {
  ...constantColors,
  page: '#F1F2F6',
  card: '#FFFFFF',
  inset: '#F1F2F6',
  track: '#DFE2E9',
  border: '#E5E5E5',
  borderStrong: '#D4D4D4',
  outline: '#858585',
  foreground: '#171717',
  secondary: '#525252',
  muted: '#666666',
  accent: '#1D4ED8',
  accentTint: '#DBEAFE',
  accentGraphic: '#2563EB',
  accentInverse: '#60A5FA',
  success: '#166534',
  successTint: '#DCFCE7',
  successFill: '#16A34A',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
};

const dark: typeof light = {
  ...constantColors,
  page: '#0A0A0A',
  card: '#171717',
  inset: '#262626',
  track: '#333333',
  border: '#2B2B2B',
  borderStrong: '#404040',
  outline: '#737373',
  foreground: '#FAFAFA',
  secondary: '#A3A3A3',
  muted: '#949494',
  accent: '#60A5FA',
  accentTint: '#172554',
  accentGraphic: '#3B82F6',
  accentInverse: '#1D4ED8',
  success: '#22C55E',
  successTint: '#052E16',
  successFill: '#22C55E',
  warning: '#F59E0B',
  warningTint: '#451A03',
  danger: '#F87171',
  dangerTint: '#450A0A',
};

export const colorsByScheme = { light, dark };

export type Scheme = keyof typeof colorsByScheme;
export type ColorName = keyof typeof light;

export const brandGradient = [constantColors.brandNavy, constantColors.brandBlue] as const;

/** Map fills in ascending order of price. */
export const zoneShades = [
  '#EFF4FE',
  '#D6E4FC',
  '#B4CDF9',
  '#8BB0F4',
  '#618FEC',
  '#3A6CDC',
] as const;

export const zoneColorsByScheme = {
  light: { shades: zoneShades, unpriced: '#E4E4E0' },
  dark: {
    shades: ['#131A2A', '#162544', '#1A3263', '#204286', '#2955AE', '#3A6CDC'],
    unpriced: '#242424',
  },
} as const;

/** The energy certificate's scale, best class first. Each colour is a background for black text. */
export const energyClassColors = {
  A: '#22A861',
  B: '#5DBB46',
  C: '#B5D334',
  D: '#F7DF1E',
  E: '#F9B233',
  F: '#F58233',
  G: '#F0564A',
} as const;

/** Categorical series colours; each has 3:1 contrast on the card of both schemes. */
export const chartPalette = [
  '#3B82F6',
  '#D97706',
  '#0D9488',
  '#8B5CF6',
  '#EC4899',
  '#65A30D',
  '#0891B2',
  '#737373',
  '#C026D3',
  '#A16207',
  '#EF4444',
  '#6366F1',
  '#16A34A',
] as const;

/** One family per weight: Android does not select a loaded font's weight from `fontWeight`. */
export const fontFamilies = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  semibold: 'DMSans_600SemiBold',
  bold: 'DMSans_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const typeScale = {
  hero: { fontSize: 40, lineHeight: 44, letterSpacing: -1, weight: 'bold' },
  display: { fontSize: 34, lineHeight: 40, letterSpacing: -0.7, weight: 'bold' },
  figure: { fontSize: 28, lineHeight: 34, letterSpacing: -0.5, weight: 'bold' },
  title: { fontSize: 22, lineHeight: 27, letterSpacing: -0.3, weight: 'semibold' },
  heading: { fontSize: 18, lineHeight: 23, letterSpacing: -0.2, weight: 'semibold' },
  body: { fontSize: 16, lineHeight: 24, letterSpacing: 0, weight: 'regular' },
  callout: { fontSize: 15, lineHeight: 22, letterSpacing: 0, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 20, letterSpacing: 0.1, weight: 'regular' },
  footnote: { fontSize: 13, lineHeight: 18, letterSpacing: 0.1, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0.2, weight: 'regular' },
  overline: {
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.6,
    weight: 'semibold',
    textTransform: 'uppercase',
  },
} as const;

export type TypeVariant = keyof typeof typeScale;

export const radii = { xs: 6, sm: 10, control: 14, card: 20, sheet: 28 } as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 2px 8px rgba(0, 0, 0, 0.06)',
  raised: '0 1px 4px rgba(0, 0, 0, 0.16)',
  floating: '0 8px 20px rgba(0, 0, 0, 0.14)',
  upward: '0 -4px 16px rgba(0, 0, 0, 0.08)',
} as const;

export const motion = {
  /** In milliseconds. */
  duration: { instant: 100, fast: 160, normal: 220, slow: 320, pulse: 900 },
  spring: {
    press: { duration: 280, dampingRatio: 1 },
    value: { duration: 400, dampingRatio: 1 },
    sheet: { duration: 300, dampingRatio: 0.8, overshootClamping: true },
  },
} as const;
