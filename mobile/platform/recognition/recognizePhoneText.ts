import MlKit, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import type {
  RecognitionRequest,
  TextBox,
  TextCorners,
} from '@stopfolio/core/foundation/adapters/TextRecognizer';
import VisionText, { type VisionFrame, type VisionPoint } from '../specs/NativeVisionText';

interface NativeText {
  text: string;
  frame?: VisionFrame;
  cornerPoints?: readonly VisionPoint[];
}

const { CHINESE, DEVANAGARI, JAPANESE, KOREAN, LATIN } = TextRecognitionScript;
/** Each of these ML Kit models also reads Latin. */
const ML_KIT_SCRIPTS: Record<string, TextRecognitionScript> = {
  'CN HK MO TW': CHINESE,
  'IN NP': DEVANAGARI,
  JP: JAPANESE,
  KR: KOREAN,
};
/** Elsewhere Vision detects the language. */
const VISION_LANGUAGES: Record<string, string> = {
  'AE BH DZ EG IQ JO KW LB LY MA OM QA SA TN': 'ar-SA',
  'BG BY KG KZ MK MN RS RU': 'ru-RU',
  'HK MO TW': 'zh-Hant',
  CN: 'zh-Hans',
  JP: 'ja-JP',
  KR: 'ko-KR',
  TH: 'th-TH',
  UA: 'uk-UA',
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
  const language = findByCountry(VISION_LANGUAGES, countryCode);
  const { blocks }: { blocks: { lines: NativeText[] }[] } = VisionText
    ? await VisionText.recognizeText(fileUrl, language ? [language, 'en-US'] : [])
    : await MlKit.recognize(fileUrl, findByCountry(ML_KIT_SCRIPTS, countryCode) ?? LATIN);
  return blocks
    .flatMap(block => block.lines)
    .flatMap(line => {
      const corners = getCorners(line);
      return corners ? [{ text: line.text, corners }] : [];
    });
}

function findByCountry<Value>(
  table: Record<string, Value>,
  countryCode: string | null,
): Value | undefined {
  return Object.entries(table).find(([codes]) => countryCode && codes.includes(countryCode))?.[1];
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
