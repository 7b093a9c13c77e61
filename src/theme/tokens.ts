import type { TextStyle } from 'react-native';

export const colours = {
  primary: '#526674',
  primaryTint: '#E8EDF1',
  onPrimary: '#FFFFFF',
  background: '#F8F9FA',
  surface: '#FFFFFF',
  input: '#F8FAFC',
  border: '#EFEFEF',
  inputBorder: '#E2E8F0',
  text: '#1A1D1F',
  secondaryText: '#646B73',
  success: '#157347',
  successTint: '#E5F7ED',
  warning: '#8A5A00',
  warningTint: '#FFF4E5',
  error: '#C2262B',
  errorTint: '#FFF1F0',
  info: '#1D5FB8',
  infoTint: '#E8F1FD',
  mapOverlay: 'rgba(82, 102, 116, 0.18)',
  scrim: 'rgba(26, 29, 31, 0.45)',
  transparent: 'transparent',
} as const;

export type ColourName = keyof typeof colours;

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error';

/** Each pair has a contrast ratio of at least 4.5. */
export const tones: Record<
  Tone,
  { foreground: ColourName; background: string }
> = {
  neutral: { foreground: 'primary', background: colours.primaryTint },
  info: { foreground: 'info', background: colours.infoTint },
  success: { foreground: 'success', background: colours.successTint },
  warning: { foreground: 'warning', background: colours.warningTint },
  error: { foreground: 'error', background: colours.errorTint },
};

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  card: 16,
  gutter: 20,
  xl: 32,
} as const;

export const radii = { input: 12, card: 16, chip: 20, full: 999 } as const;

export const sizes = {
  touchTarget: 48,
  button: 52,
  icon: 20,
  smallIcon: 16,
} as const;

export const opacities = { pressed: 0.65, disabled: 0.45 } as const;

export const shadows = {
  card: '0 1px 4px rgba(26, 29, 31, 0.04)',
  raised: '0 4px 12px rgba(26, 29, 31, 0.18)',
} as const;

/** Each value is both the file name (Android) and the PostScript name (iOS). */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

/** Multiples of the system's default font size. */
export const fontScales = { limited: 1.4, large: 1.5 } as const;

export const textStyles = {
  figure: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
