import tokens from './tokens.json';

const SHARED_COLORS = {
  countBadge: '#D92D35',
  onCountBadge: '#FFFFFF',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.14)',
  ripple: 'rgba(128, 128, 128, 0.2)',
};

export const COLORS_BY_SCHEME = {
  light: { ...tokens.light, ...SHARED_COLORS, sheet: tokens.light.background },
  dark: { ...tokens.dark, ...SHARED_COLORS, sheet: '#0B0D0C' },
};

export type ColorScheme = keyof typeof COLORS_BY_SCHEME;
export type Colors = (typeof COLORS_BY_SCHEME)[ColorScheme];
export type ColorName = keyof Colors;

/** primary is here, warning is waiting, info is arriving or due, danger is late or failed. */
export const TONES = {
  primary: { text: 'primaryText', surface: 'primarySurface' },
  warning: { text: 'warningText', surface: 'warningSurface' },
  info: { text: 'infoText', surface: 'infoSurface' },
  danger: { text: 'dangerText', surface: 'dangerSurface' },
  accent: { text: 'accentText', surface: 'accentSurface' },
  teal: { text: 'tealText', surface: 'tealSurface' },
  pink: { text: 'pinkText', surface: 'pinkSurface' },
  neutral: { text: 'textSecondary', surface: 'input' },
} as const satisfies Record<string, { text: ColorName; surface: ColorName }>;

export type Tone = keyof typeof TONES;
