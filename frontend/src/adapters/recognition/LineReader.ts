import type { TextCorners } from '@stopfolio/core/foundation/adapters/TextRecognizer';
import * as ort from 'onnxruntime-web/wasm';
import { decodeCtc, type LineText } from './decodeCtc';
import { cropLine, LINE_HEIGHT } from './lineImages';

const CHANNEL_COUNT = 3;

export class LineReader {
  private readonly alphabet: string[];
  private bitmap: ImageBitmap | null = null;

  /** `dictionary` holds the model's characters, one per line. */
  constructor(
    private readonly session: ort.InferenceSession,
    dictionary: string,
  ) {
    this.alphabet = ['', ...dictionary.split('\n'), ' '];
  }

  setImage(bitmap: ImageBitmap): void {
    this.bitmap?.close();
    this.bitmap = bitmap;
  }

  async readLine(corners: TextCorners, widthScale: number): Promise<LineText> {
    if (!this.bitmap) {
      throw new Error('readLine was called before setImage');
    }
    const image = cropLine(this.bitmap, corners, widthScale);
    const channel = new Float32Array(image).map(grey => grey / 127.5 - 1);
    const input = new Float32Array(CHANNEL_COUNT * image.length);
    for (let channelIndex = 0; channelIndex < CHANNEL_COUNT; channelIndex++) {
      input.set(channel, channelIndex * image.length);
    }
    const shape = [1, CHANNEL_COUNT, LINE_HEIGHT, image.length / LINE_HEIGHT];
    const outputs = await this.session.run({ x: new ort.Tensor('float32', input, shape) });
    const [output] = Object.values(outputs);
    return decodeCtc(output?.data as Float32Array, this.alphabet);
  }
}
