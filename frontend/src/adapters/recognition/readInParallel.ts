import type {
  RecognitionRequest,
  TextBox,
} from '@stopfolio/core/foundation/adapters/TextRecognizer';
import type { LineText } from './decodeCtc';

export type ReadingControls = Pick<RecognitionRequest, 'signal' | 'onProgress'>;
export type LineBox = LineText & TextBox;

/** Each reader takes the next line as soon as it is free. The results keep the order of `lines`. */
export async function readInParallel<Reader, Line>(
  readers: Reader[],
  lines: Line[],
  signal: ReadingControls['signal'],
  readLine: (reader: Reader, line: Line) => Promise<LineBox>,
): Promise<LineBox[]> {
  const boxes: LineBox[] = [];
  const sharedQueue = lines.entries();
  await Promise.all(
    readers.map(async reader => {
      for (const [index, line] of sharedQueue) {
        if (signal.aborted) {
          throw new Error('Text recognition was aborted');
        }
        boxes[index] = await readLine(reader, line);
      }
    }),
  );
  return boxes;
}
