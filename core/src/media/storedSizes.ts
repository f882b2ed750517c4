import { LIMITS } from '../foundation/limits';
import { limitLongSide, scaleSize, type Size } from '../foundation/geometry';

const LONG_PAGE_ASPECT_RATIO = 2;
const LONG_PAGE_PIXEL_COUNT = LIMITS.storedImageSidePx ** 2 / LONG_PAGE_ASPECT_RATIO;
const MAX_TEXTURE_SIDE_PX = 8192;
const THUMBNAIL_SHORT_SIDE_PX = 360;
const THUMBNAIL_MAX_SIDE_PX = 1080;

/** A long receipt is limited by area, since a limit on its height would make it illegible. */
export function calculateStoredSize(size: Size): Size {
  if (size.height <= size.width * LONG_PAGE_ASPECT_RATIO) {
    return limitLongSide(size, LIMITS.storedImageSidePx);
  }
  const maxHeight = Math.sqrt((LONG_PAGE_PIXEL_COUNT * size.height) / size.width);
  return limitLongSide(size, Math.min(maxHeight, MAX_TEXTURE_SIDE_PX));
}

/** Thumbnails fill square cells, so the short side sets the scale. */
export function calculateThumbnailSize(size: Size): Size {
  const scale = Math.min(1, THUMBNAIL_SHORT_SIDE_PX / Math.min(size.width, size.height));
  return limitLongSide(scaleSize(size, scale), THUMBNAIL_MAX_SIDE_PX);
}
