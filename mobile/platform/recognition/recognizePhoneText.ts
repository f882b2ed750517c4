import MlKit, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import type {
  RecognitionRequest,
  TextBox,
  TextCorners,
} from '@stopfolio/core/foundation/adapters/TextRecognizer';
import { getCountryScript, type Script } from '@stopfolio/core/foundation/regions/countryScripts';
import VisionText, { type VisionFrame, type VisionPoint } from '../specs/NativeVisionText';

interface NativeText {
  text: string;
  frame?: VisionFrame;
  cornerPoints?: readonly VisionPoint[];
}

const { CHINESE, DEVANAGARI, JAPANESE, KOREAN, LATIN } = TextRecognitionScript;
/** Each of these ML Kit models also reads Latin. */
const ML_KIT_SCRIPTS: Partial<Record<Script, TextRecognitionScript>> = {
  devanagari: DEVANAGARI,
  japanese: JAPANESE,
  korean: KOREAN,
  simplifiedChinese: CHINESE,
  traditionalChinese: CHINESE,
};
/** Elsewhere Vision detects the language. It skips the languages that its iOS release lacks. */
const VISION_LANGUAGES: Partial<Record<Script, string[]>> = {
  arabic: ['ar-SA'],
  cyrillic: ['ru-RU', 'uk-UA'],
  japanese: ['ja-JP'],
  korean: ['ko-KR'],
  simplifiedChinese: ['zh-Hans'],
  thai: ['th-TH'],
  traditionalChinese: ['zh-Hant'],
  vietnamese: ['vi'],
};

/** Apple's Vision on iOS, and ML Kit on Android, where the Vision module does not exist. */
export async function recognizePhoneText({
  files,
  fileId,
  countryCode,
}: RecognitionRequest): Promise<TextBox[]> {
  const fileUrl = await files.getFileUri(fileId);
  if (!fileUrl) {
    throw new Error(`No image file has fileId (${fileId})`);
  }
  const script = getCountryScript(countryCode);
  const languages = VISION_LANGUAGES[script];
  const { blocks }: { blocks: { lines: NativeText[] }[] } = VisionText
    ? await VisionText.recognizeText(fileUrl, languages ? [...languages, 'en-US'] : [])
    : await MlKit.recognize(fileUrl, ML_KIT_SCRIPTS[script] ?? LATIN);
  return blocks
    .flatMap(block => block.lines)
    .flatMap(line => {
      const corners = getCorners(line);
      return corners ? [{ text: line.text, corners }] : [];
    });
}

function getCorners({ cornerPoints = [], frame }: NativeText): TextCorners | null {
  const [topLeft, topRight, bottomRight, bottomLeft] = cornerPoints;
  if (topLeft && topRight && bottomRight && bottomLeft) {
    return [topLeft, topRight, bottomRight, bottomLeft];
  }
  if (!frame) {
    return null;
  }
  const { left, top, width, height } = frame;
  return [
    { x: left, y: top },
    { x: left + width, y: top },
    { x: left + width, y: top + height },
    { x: left, y: top + height },
  ];
}
