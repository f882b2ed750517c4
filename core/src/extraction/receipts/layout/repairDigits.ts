const DIGITS_BY_LETTER: Record<string, string> = { O: '0', o: '0', l: '1', I: '1', S: '5', B: '8' };
/** A box that holds one price. A leading `S` or `B` can be a currency sign or a tax code. */
const MISREAD_PRICE_PATTERN = /^(\p{Sc} ?|\p{Lu}{2,3} |)([\dlI][\dOolISB]{0,3}[.,][\dOolISB]{2})$/u;

/**
 * Rewrites prices in the usual notation: `12€50`, `249,-`, spaced digits, and misreadings such as
 * `1 , 071`, `10--04`, `14-10` for 14.10, `l2.S0` and `RMO.5O`.
 */
export function repairDigits(text: string): string {
  return repairLetters(
    text
      .replace(
        /(^|[^\d.,])((?:\d )+[.,] \d \d)$/,
        (_, prefix: string, price: string) => prefix + price.replaceAll(' ', ''),
      )
      .replace(/(\d) ([.,:]) ?(?=\d)/g, '$1$2')
      .replace(/(\d)([.,-])[.,-](?=\d)/g, '$1$2')
      .replace(/^((?:\p{Sc}|\p{Lu}{2,3} )?\d{1,4})[-· ](\d\d)$/u, '$1.$2')
      .replace(/(\d,\d{3}) (\d\d)$/, '$1.$2')
      .replace(/(^| )(\d+)€(\d\d)$/, '$1$2,$3€')
      .replace(/(^|[^\d.,])(\d+)[,:]-{1,2}$/, '$1$2,00')
      .replace(/(\d)[用丹田]$/, '$1円')
      .replace(/(\d\/)[(|!](?=\d)/g, '$1'),
  );
}

function repairLetters(text: string): string {
  return text
    .replace(/(ota|nc|xc)[1\]!|](?![\d.,]?\d)/g, '$1l')
    .replace(/[OD](?=[.,] ?(?:\d[\dO]|O\d)(?![\d/-]))/g, (letter, offset: number) =>
      /(^|\d|\P{L}\p{L}{0,2}|^\p{L}{2})$/u.test(text.slice(0, offset)) &&
      !/N$/i.test(text.slice(0, offset))
        ? '0'
        : letter,
    )
    .replace(/\d[.,](\d[Oo]|[Oo][\dOo])(?!\p{L}{2})/gu, convertLetters)
    .replace(/\d[OolISB]\d*[.,]\d\d(?!\d)/g, convertLetters)
    .replace(MISREAD_PRICE_PATTERN, (match, mark: string, price: string) =>
      /\d.*\d/.test(price) ? mark + convertLetters(price) : match,
    );
}

function convertLetters(text: string): string {
  return text.replace(/[a-z]/gi, letter => DIGITS_BY_LETTER[letter] ?? letter);
}
