import { PALETTES } from '../../theme/palettes';

/** Street maps are light in every theme, so what is drawn on them is too. */
export const STREET_MAP_COLORS = PALETTES.light;

export const MAP_ASPECT_RATIOS = { card: 16 / 9, route: 4 / 3, locked: 5 / 2 };

export const MAP_SIZES = {
  pin: 40,
  coverPadding: 18,
  /** The height of a cover that the trip's countdown badge takes. */
  coverBadgeInset: 26,
  coverMarkerRadius: 5,
  maxSnapshotWidth: 640,
};

/** The outline has no streets, so it shows a card's region instead. */
export const OUTLINE_ZOOMS = { card: 7, max: 10 };
