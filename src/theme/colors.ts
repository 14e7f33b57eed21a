export type ColorScheme = 'dark' | 'light';

const darkColors = {
  background: '#0a0b14',
  surface: '#121422',
  surfaceRaised: '#1b1e31',
  outline: '#23263f',
  /** The boundary of a control that has no label inside it, such as a switch that is off. */
  outlineStrong: '#626a8c',
  backdrop: '#000000',

  foreground: '#eef1f8',
  foregroundSecondary: '#9aa6bd',
  /** Stale values and disabled controls. */
  foregroundMuted: '#7f8aa1',
  /** Text and icons on `primary` and `dangerFill`. */
  foregroundOnFill: '#ffffff',

  primary: '#5b5eea',
  /** The bright end of gauge arcs and progress rings. Not for text. */
  primaryBright: '#a5b4fc',
  link: '#a5b4fc',
  success: '#34d399',
  warning: '#fbbf24',
  danger: '#f87171',
  dangerFill: '#b91c1c',

  primaryTint: '#1f2144',
  successTint: '#102a29',
  warningTint: '#2a2315',
  dangerTint: '#26161e',

  primaryOutline: '#34377a',
  successOutline: '#195443',
  warningOutline: '#5e4a1a',
  dangerOutline: '#5d2f35',
};

export type Colors = typeof darkColors;
export type ColorToken = keyof Colors;

const lightColors: Colors = {
  background: '#f6f6fc',
  surface: '#ffffff',
  surfaceRaised: '#ececf7',
  outline: '#e0e2ee',
  outlineStrong: '#868da1',
  backdrop: '#15162a',

  foreground: '#15162a',
  foregroundSecondary: '#555e70',
  foregroundMuted: '#636b7d',
  foregroundOnFill: '#ffffff',

  primary: '#4f46e5',
  primaryBright: '#818cf8',
  link: '#4338ca',
  success: '#047857',
  warning: '#92400e',
  danger: '#b91c1c',
  dangerFill: '#b91c1c',

  primaryTint: '#e9e8fc',
  successTint: '#dcf1ea',
  warningTint: '#fef3c7',
  dangerTint: '#fde8e8',

  primaryOutline: '#c7c5f7',
  successOutline: '#9ad7c0',
  warningOutline: '#fcd34d',
  dangerOutline: '#f5b1b1',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { dark: darkColors, light: lightColors };

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export const toneTokens: Record<Tone, Record<'foreground' | 'tint' | 'outline', ColorToken>> = {
  neutral: { foreground: 'foregroundSecondary', tint: 'surfaceRaised', outline: 'outline' },
  info: { foreground: 'link', tint: 'primaryTint', outline: 'primaryOutline' },
  success: { foreground: 'success', tint: 'successTint', outline: 'successOutline' },
  warning: { foreground: 'warning', tint: 'warningTint', outline: 'warningOutline' },
  danger: { foreground: 'danger', tint: 'dangerTint', outline: 'dangerOutline' },
};
