import { LIMITS } from '../foundation/limits';
import { limitLongSide, scaleSize, type Size } from '../foundation/geometry';

const LONG_PAGE_ASPECT_RATIO = 2;
const LONG_PAGE_PIXEL_COUNT = LIMITS.storedImageSidePx ** 2 / LONG_PAGE_ASPECT_RATIO;
/** A phone's screenshot is about this wide. */
const LONG_PAGE_MIN_WIDTH_PX = 1080;
/** At that width, this is within Safari's canvas limit of 16.7 megapixels. */
const LONG_PAGE_MAX_HEIGHT_PX = 15_000;
const THUMBNAIL_SHORT_SIDE_PX = 360;
const THUMBNAIL_MAX_SIDE_PX = 1080;

/** A long receipt or screenshot keeps a legible width, which a limit on its long side would not. */
export function calculateStoredSize(size: Size): Size {
  if (size.height <= size.width * LONG_PAGE_ASPECT_RATIO) {
    return limitLongSide(size, LIMITS.storedImageSidePx);
  }
  const aspectRatio = size.height / size.width;
  const maxWidth = Math.max(Math.sqrt(LONG_PAGE_PIXEL_COUNT / aspectRatio), LONG_PAGE_MIN_WIDTH_PX);
  return limitLongSide(size, Math.min(maxWidth * aspectRatio, LONG_PAGE_MAX_HEIGHT_PX));
}

/** Thumbnails fill square cells, so the short side sets the scale. */
export function calculateThumbnailSize(size: Size): Size {
  const scale = Math.min(1, THUMBNAIL_SHORT_SIDE_PX / Math.min(size.width, size.height));
  return limitLongSide(scaleSize(size, scale), THUMBNAIL_MAX_SIDE_PX);
}
