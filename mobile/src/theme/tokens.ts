import { Platform, type TextStyle } from 'react-native';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, screen: 18 };

export const radius = { input: 12, thumbnail: 16, panel: 22, sheet: 30, pill: 999 };

export const sizes = {
  hairline: 1,
  iconSmall: 16,
  iconMedium: 20,
  icon: 24,
  iconStroke: 1.8,
  touchTarget: 44,
  control: 50,
  floatingButton: 56,
  thumbnail: 72,
  multilineInput: 112,
  cover: 148,
  minFieldWidth: 132,
  minBarcodeHeight: 200,
  /** A taller symbol does not fit a gate scanner's window. */
  maxBarcodeHeight: 380,
  sidebar: 216,
  sheetWidth: 480,
  contentWidth: 760,
  wideContentWidth: 1120,
  /** From this window width the layout has a sidebar and side-by-side panes. */
  wideBreakpoint: 900,
};

export const shadows = {
  panel: '0 2px 6px rgba(16, 32, 24, 0.06)',
  tabBar: '0 8px 20px rgba(16, 32, 24, 0.07)',
  sheet: '0 10px 30px rgba(16, 32, 24, 0.13)',
};

export const motion = { fastMs: 120, normalMs: 160, slowMs: 220, pressScale: 0.98 };

export const opacities = { pressed: 0.8, disabled: 0.45 };

/** A browser would otherwise draw other scripts in its serif default. */
function getFontFamily(name: string): string {
  return Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;
}

export const fonts = {
  regular: getFontFamily('BricolageGrotesque-Regular'),
  semibold: getFontFamily('BricolageGrotesque-SemiBold'),
  bold: getFontFamily('BricolageGrotesque-Bold'),
  mono: getFontFamily('JetBrainsMono-Regular'),
  monoBold: getFontFamily('JetBrainsMono-Bold'),
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 38, letterSpacing: -1 },
  keyFigure: { fontFamily: fonts.bold, fontSize: 30, letterSpacing: -0.9 },
  keyCode: { fontFamily: fonts.monoBold, fontSize: 30, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 26, letterSpacing: -0.78 },
  heading: { fontFamily: fonts.bold, fontSize: 20, letterSpacing: -0.5 },
  section: { fontFamily: fonts.bold, fontSize: 17, letterSpacing: -0.3 },
  rowTitle: { fontFamily: fonts.semibold, fontSize: 16, letterSpacing: -0.2 },
  label: { fontFamily: fonts.semibold, fontSize: 14 },
  tabLabel: { fontFamily: fonts.semibold, fontSize: 12 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  help: { fontFamily: fonts.regular, fontSize: 13.5, lineHeight: 18 },
  code: { fontFamily: fonts.monoBold, fontSize: 15 },
  caption: { fontFamily: fonts.mono, fontSize: 12.5, letterSpacing: -0.2 },
  badge: { fontFamily: fonts.monoBold, fontSize: 11 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
