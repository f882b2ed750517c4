import {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import type { DecodedImage } from '@stopfolio/core/foundation/adapters/ImageProcessor';
import {
  FULL_IMAGE_CORNERS,
  scaleCorners,
  type Size,
  type Quadrilateral,
} from '@stopfolio/core/foundation/geometry';
import { calculateHomography, invertMatrix } from '@stopfolio/core/media/perspective';

/** Skia's codec applies the EXIF orientation. */
export function decodeWithSkia(bytes: Uint8Array): DecodedImage | null {
  // The native side reads the whole underlying buffer, whatever the view's range.
  const data = Skia.Data.fromBytes(new Uint8Array(bytes));
  const encodedImage = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!encodedImage) {
    return null;
  }
  // An encoded image would be decoded again for each draw.
  const image = renderRegion(encodedImage, getSize(encodedImage), null);
  encodedImage.dispose();

  return {
    ...getSize(image),
    async readPixels(size) {
      const scaledImage = renderRegion(image, size, null);
      const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
      const pixels = scaledImage.readPixels(0, 0, { ...size, ...format });
      scaledImage.dispose();
      if (!pixels) {
        throw new Error(`readPixels failed for size (${size.width} × ${size.height})`);
      }
      return { ...size, data: pixels as Uint8Array };
    },
    async encodeJpeg({ size, corners, quality }) {
      const region = renderRegion(image, size, corners);
      const jpegBytes = region.encodeToBytes(ImageFormat.JPEG, Math.round(quality * 100));
      region.dispose();
      return jpegBytes;
    },
    releaseImage: () => image.dispose(),
  };
}

function getSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** Draws on the CPU, which has no limit on the texture size and needs no graphics context. */
function renderRegion(image: SkImage, size: Size, corners: Quadrilateral | null): SkImage {
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) {
    throw new Error(`no surface of size (${size.width} × ${size.height}) could be allocated`);
  }
  const pixelCorners = scaleCorners(corners ?? FULL_IMAGE_CORNERS, getSize(image));
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('white'));
  canvas.concat(Skia.Matrix(invertMatrix(calculateHomography(pixelCorners, size))));
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  const snapshot = surface.makeImageSnapshot();
  surface.dispose();
  return snapshot;
}
