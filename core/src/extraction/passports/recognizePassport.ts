import type { Clock } from '../../foundation/adapters/Clock';
import type { FileStore } from '../../foundation/adapters/FileStore';
import type { RecognitionRequest, TextRecognizer } from '../../foundation/adapters/TextRecognizer';
import { getToday } from '../../foundation/time/calendarDates';
import { formatRows, layOutPage } from '../imports/pages/layOutPage';
import { readPassport, type PassportDetails } from './readPassport';

/** The details in a stored picture of a passport, or null for any other picture. */
export async function recognizePassport(
  {
    textRecognizer,
    mediaFiles,
    clock,
  }: { textRecognizer: TextRecognizer; mediaFiles: FileStore; clock: Clock },
  fileId: string,
  signal: RecognitionRequest['signal'],
): Promise<PassportDetails | null> {
  const boxes = await textRecognizer.recognizeText({
    files: mediaFiles,
    fileId,
    countryCode: null,
    signal,
    onProgress: () => {},
  });
  return readPassport(formatRows(layOutPage(boxes)).split('\n'), getToday(clock));
}
