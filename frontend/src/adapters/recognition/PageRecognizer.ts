import { scaleCorners, type Size } from '@stopfolio/core/foundation/geometry';
import type { Remote } from 'comlink';
import type { LineDetector } from './LineDetector';
import type { GreyImage } from './lineImages';
import type { ReaderWorker } from './ReaderWorker';
import type { LineBox } from './readInParallel';
import { readLines } from './readLines';

export interface RecognizedPage {
  /** The size of the decoded file. `image` can be smaller. */
  fileSize: Size;
  image: GreyImage;
  /** In the pixels of `image`. */
  boxes: LineBox[];
}

/** The fraction by which progress must grow to be reported: each report renders a screen. */
const PROGRESS_STEP = 0.2;

/** Directs the readers from a worker, so that they never wait for a screen to render. */
export class PageRecognizer {
  private signal = { aborted: false };

  constructor(
    private readonly detector: LineDetector,
    private readonly readers: Remote<ReaderWorker>[],
  ) {}

  async recognizePage(file: Blob, onProgress: (fraction: number) => void): Promise<RecognizedPage> {
    const signal = (this.signal = { aborted: false });
    const [image, { lines, fileSize }] = await Promise.all([
      this.shareImage(file),
      createImageBitmap(file).then(async bitmap => ({
        fileSize: { width: bitmap.width, height: bitmap.height },
        lines: await this.detector.detectLines(bitmap).finally(() => bitmap.close()),
      })),
    ]);
    const scale = { width: image.width / fileSize.width, height: image.height / fileSize.height };
    let reportedFraction = 0;
    const boxes = await readLines(
      this.readers,
      lines.map(corners => scaleCorners(corners, scale)),
      {
        signal,
        onProgress(fraction) {
          if (fraction >= reportedFraction + PROGRESS_STEP) {
            reportedFraction = fraction;
            onProgress(fraction);
          }
        },
      },
    );
    return { fileSize, image, boxes };
  }

  abortRecognition(): void {
    this.signal.aborted = true;
  }

  private async shareImage(file: Blob): Promise<GreyImage> {
    const image = await this.readers[0]!.decodeImage(file);
    await Promise.all(this.readers.map(reader => reader.setImage(image)));
    return image;
  }
}
