import { normalizeSearchText } from '../../../foundation/text/normalizeSearchText';

/**
 * Pairs of a character and its replacement. Greek and Cyrillic letters become the Latin ones that
 * an engine without those scripts reads in their capitals. Han characters become simplified ones,
 * since engines mix the forms.
 */
const HOMOGLYPH_PAIRS = [
  'αa βb γf δo εe ζz ηh θo ιi κk λn μm νn ξe οo πn ρp σe τt υy χx ωo',
  'аa б6 вb гr дa еe з3 иn іi кk лn мm нh оo пn рp сc тt уy хx ч4 ьb',
  '計计 總总 総总 額额 稅税 現现 應应 實实 費费 務务 價价 優优 數数 點点 預预 釣钓 銭钱 錢钱 値值',
  '發发 証证 證证 領领 収收 據据 單单 號号 電电 話话 時时 間间 買买 売卖 賣卖 對对 対对 內内 會会',
  '員员 銀银 聯联 統统 廳厅 館馆 飯饭 藥药 薬药 車车 場场 鐵铁 鉄铁 歡欢 臨临 謝谢 灣湾 幣币 結结',
  '帳账 賬账 機机 區区 樓楼 貨货 餘余 積积 門门 續续 贖赎 減减 後后 國国 華华 當当 麵面 麺面',
].flatMap(line => line.split(' '));
const HOMOGLYPHS = new Map(HOMOGLYPH_PAIRS.map(pair => [pair.charAt(0), pair.charAt(1)]));
/** Hangul vowels differ by one short stroke, as do the final m and ng. Thai marks are as small. */
const HANGUL_UPRIGHT_VOWEL_PATTERN = /[\u1161-\u1168]/g;
const HANGUL_LEVEL_VOWEL_PATTERN = /[\u1169\u116d\u116e\u1172]/g;
const THAI_MARK_PATTERN = /[\u0e31\u0e34-\u0e3a\u0e47-\u0e4e]/g;

/** The words of `text` with case, accents and look-alike letters folded. */
export function splitWords(text: string): string[] {
  const words =
    text
      .replace(/(\p{L})0(?=\p{L})/gu, '$1o')
      .replace(/([a-z])1(?=[a-z])/g, '$1l')
      .replace(/\p{L}(\.[0o])+\./gu, match => match.replaceAll('0', 'o'))
      .match(/[\p{L}\p{M}]+/gu) ?? [];
  return words
    .map(word =>
      normalizeSearchText(word)
        .replace(HANGUL_UPRIGHT_VOWEL_PATTERN, '\u1175')
        .replace(HANGUL_LEVEL_VOWEL_PATTERN, '\u1173')
        .replaceAll('\u11b7', '\u11bc')
        .replace(THAI_MARK_PATTERN, '')
        .normalize('NFC')
        .replace(/[^a-z]/g, letter => HOMOGLYPHS.get(letter) ?? letter),
    )
    .filter(Boolean);
}
