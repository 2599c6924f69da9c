const LIGHT_COLORS = {
  background: '#E4F1EF',
  surface: '#FFFFFF',
  primary: '#1A787A',
  onPrimary: '#FFFFFF',
  primarySubtle: '#E9F5F6',
  /** For graphics only: it lacks the contrast that text needs. */
  accent: '#23A2A4',
  band: '#1A787A',
  onBand: '#FFFFFF',
  text: '#191919',
  textSecondary: '#5C6666',
  divider: '#DCE5E4',
  inputBorder: '#849191',
  danger: '#C41414',
  dangerSubtle: '#FDE8E8',
  warning: '#A35000',
  warningSubtle: '#FEF2E6',
  success: '#007552',
  successSubtle: '#E6F8EB',
  scrim: 'rgba(6, 32, 31, 0.5)',
  transparent: 'transparent',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  background: '#0D1717',
  surface: '#172525',
  primary: '#5CC8C9',
  onPrimary: '#06201F',
  primarySubtle: '#1C3535',
  accent: '#3FB3B5',
  band: '#1C3535',
  onBand: '#E6EFEE',
  text: '#E6EFEE',
  textSecondary: '#9DB0AF',
  divider: '#283B3B',
  inputBorder: '#6B8080',
  danger: '#FF9C94',
  dangerSubtle: '#3D1D1C',
  warning: '#F5B86B',
  warningSubtle: '#3A2A14',
  success: '#74D6AE',
  successSubtle: '#14332A',
  scrim: 'rgba(0, 0, 0, 0.7)',
  transparent: 'transparent',
};

/** A color that has a subtle background of its own. */
export type Tone = 'primary' | 'danger' | 'warning' | 'success';

export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof SPACING;

export const RADIUS = { chip: 4, control: 8, card: 12, sheet: 20, pill: 24 } as const;
export const SIZE = {
  minTarget: 44,
  control: 48,
  laborAction: 60,
  formWidth: 760,
  contentWidth: 1080,
} as const;
export const SHADOW = '0px 1px 3px rgba(0, 0, 0, 0.1)';
export const PRESSED_OPACITY = 0.65;

export const FONTS = {
  regular: 'Cairo-Regular',
  medium: 'Cairo-SemiBold',
  bold: 'Cairo-Bold',
} as const;

/** Cairo's natural line height is 1.87, so every variant sets its own. */
export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 38 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 26 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 24 },
  button: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  labelStrong: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
  labelMedium: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 18 },
} as const;
export type TextVariant = keyof typeof TYPOGRAPHY;

export interface AppTheme {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
}

export const THEMES: Record<AppTheme['scheme'], AppTheme> = {
  light: { scheme: 'light', colors: LIGHT_COLORS },
  dark: { scheme: 'dark', colors: DARK_COLORS },
};
