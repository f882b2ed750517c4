import type { DecodedImage } from '@stopfolio/core/foundation/adapters/ImageProcessor';
import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
import { detectPageCorners } from '@stopfolio/core/media/edges/detectPageCorners';
import { limitLongSide, type Quadrilateral } from '@stopfolio/core/foundation/geometry';
import { consumeFile, decodeValidImage } from '@stopfolio/core/media/importAttachment';
import { fromByteArray } from 'base64-js';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../services/useServices';

const PREVIEW_SIDE_PX = 1400;
const PREVIEW_QUALITY = 0.8;

export interface CropSource {
  image: DecodedImage;
  previewUri: string;
  detectedCorners: Quadrilateral | null;
}

/** Decodes `file` and finds its page. The pixels are released on unmount. */
export function useCropSource(
  file: IncomingFile,
  onError: (error: unknown) => void,
): CropSource | undefined {
  const { imageProcessor } = useServices().adapters;
  const [source, setSource] = useState<CropSource>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isMounted = true;
    const imagePromise = consumeFile(file).then(bytes => decodeValidImage(imageProcessor, bytes));
    const preparation = imagePromise
      .then(prepareSource)
      .then(setSource, error => isMounted && reportError(error));
    return () => {
      isMounted = false;
      void Promise.allSettled([imagePromise, preparation]).then(
        ([decoding]) => decoding.status === 'fulfilled' && decoding.value.releaseImage(),
      );
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- An effect event is not a dependency.
  }, [file, imageProcessor]);

  return source;
}

async function prepareSource(image: DecodedImage): Promise<CropSource> {
  const [detectedCorners, previewBytes] = await Promise.all([
    detectPageCorners(image),
    image.encodeJpeg({
      size: limitLongSide(image, PREVIEW_SIDE_PX),
      corners: null,
      quality: PREVIEW_QUALITY,
    }),
  ]);
  return {
    image,
    detectedCorners,
    previewUri: `data:image/jpeg;base64,${fromByteArray(previewBytes)}`,
  };
}
