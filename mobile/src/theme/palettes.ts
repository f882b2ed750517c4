const light = {
  background: '#eef2f0',
  panel: '#ffffff',
  panelInset: '#f3f6f4',
  border: '#e7ecea',
  /** Outlines inputs and outlined buttons. */
  borderStrong: '#c5cec9',
  textPrimary: '#18211d',
  textSecondary: '#59635e',
  /** For icons, the route line and progress. Too light to carry text. */
  accent: '#0c9466',
  accentFill: '#0a8058',
  textOnAccent: '#ffffff',
  accentText: '#0a6f4d',
  accentTint: '#e6f4ed',
  warningText: '#8a5300',
  warningTint: '#fdf1dc',
  dangerText: '#b3261e',
  dangerTint: '#fdecea',
  todayMarker: '#0c9466',
  backdrop: 'rgba(12, 18, 15, 0.5)',
  transparent: 'transparent',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  ...light,
  background: '#14171a',
  panel: '#1b2023',
  panelInset: '#232a2d',
  border: '#2c3338',
  borderStrong: '#465055',
  textPrimary: '#eef1f0',
  textSecondary: '#a8b0ad',
  accent: '#44c391',
  accentFill: '#44c391',
  textOnAccent: '#0d1f17',
  accentText: '#44c391',
  accentTint: '#163528',
  warningText: '#f0be6a',
  warningTint: '#3a2c12',
  dangerText: '#ff9d94',
  dangerTint: '#3d1c1a',
  todayMarker: '#44c391',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

const monochrome: Palette = {
  ...light,
  background: '#f7f7f7',
  panelInset: '#f0f0f0',
  border: '#dcdcdc',
  borderStrong: '#777777',
  textPrimary: '#111111',
  textSecondary: '#444444',
  accent: '#111111',
  accentFill: '#111111',
  accentText: '#111111',
  accentTint: '#ececec',
};

export const PALETTES = { light, dark, monochrome };

/** Text and background pairs with a contrast of at least 4.5. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'panelInset' },
  accent: { foreground: 'accentText', background: 'accentTint' },
  filled: { foreground: 'textOnAccent', background: 'accentFill' },
  warning: { foreground: 'warningText', background: 'warningTint' },
  danger: { foreground: 'dangerText', background: 'dangerTint' },
  raised: { foreground: 'textPrimary', background: 'panel' },
  plain: { foreground: 'textSecondary', background: 'transparent' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
