import { PALETTES } from '../../theme/palettes';

/** These lie over photos, so they do not follow the theme. */
export const captureColors = {
  viewfinder: PALETTES.dark.panel,
  outline: PALETTES.dark.accent,
  handle: PALETTES.light.panel,
  shade: PALETTES.light.backdrop,
};

export const captureSizes = { outline: 2, handle: 22, handleBorder: 3, loupe: 112 };
