import type { TextCorners } from '@stopfolio/core/foundation/adapters/TextRecognizer';
import * as ort from 'onnxruntime-web/wasm';
import { decodeCtc, type LineText } from './decodeCtc';
import { cropLine, type GreyImage } from './lineImages';
import { getLineAspect } from './lineMeasures';

const CHANNEL_COUNT = 3;
/** The model's fixed input height, and the width that it reads in one time step. */
const LINE_HEIGHT = 48;
const STEP_WIDTH = 8;
const MIN_LINE_WIDTH = 24;
const MAX_LINE_WIDTH = 1600;

export class LineReader {
  private readonly alphabet: string[];

  /** `dictionary` holds the model's characters, one per line. */
  constructor(
    private readonly session: ort.InferenceSession,
    dictionary: string,
  ) {
    this.alphabet = ['', ...dictionary.split('\n'), ' '];
  }

  /** `widthScale` below 1 condenses the line, which shortens recognition in proportion. */
  async readLine(image: GreyImage, corners: TextCorners, widthScale: number): Promise<LineText> {
    const stepCount = Math.ceil((getLineAspect(corners) * LINE_HEIGHT * widthScale) / STEP_WIDTH);
    const width = Math.min(MAX_LINE_WIDTH, Math.max(MIN_LINE_WIDTH, stepCount * STEP_WIDTH));
    const { data } = cropLine(image, corners, { width, height: LINE_HEIGHT });
    const channel = new Float32Array(data).map(grey => grey / 127.5 - 1);
    const input = new Float32Array(CHANNEL_COUNT * data.length);
    for (let channelIndex = 0; channelIndex < CHANNEL_COUNT; channelIndex++) {
      input.set(channel, channelIndex * data.length);
    }
    const shape = [1, CHANNEL_COUNT, LINE_HEIGHT, width];
    const outputs = await this.session.run({ x: new ort.Tensor('float32', input, shape) });
    const [output] = Object.values(outputs);
    return decodeCtc(output?.data as Float32Array, this.alphabet);
  }
}
