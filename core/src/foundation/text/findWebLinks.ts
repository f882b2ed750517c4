import { find } from 'linkifyjs';

export interface WebLink {
  /** Begins with `http://` or `https://`. */
  url: string;
  host: string;
  startIndex: number;
  endIndex: number;
}

/** Japanese and Chinese put no space between an address and the punctuation or particle after it. */
const UNSPACED_BOUNDARY_PATTERN = /[、。「」【】（），；！？\u200b]|(?<=[a-z\d])[ぁ-ん]/gi;
/** A user name before the host, as in `https://bank.com@example.org`, disguises the site. */
const WEB_URL_PATTERN = /^(https?):\/\/([^/?#@\\]+)([/?#].*)?$/i;
/** Without a scheme, "late.It" is a missing space and "tickets.zip" a file. */
const NON_ADDRESS_PATTERN = /^(?![wW]{3}\.)[^/]*\.(?:[A-Z][a-z]+|zip|mov)$/;

/** The web addresses in `text`. No other scheme is reported, so each is safe to open. */
export function findWebLinks(text: string): WebLink[] {
  const matches = find(text.replace(UNSPACED_BOUNDARY_PATTERN, ' '), 'url', {
    defaultProtocol: 'https',
  });
  return matches.flatMap(({ href, value, start, end }) => {
    const [, scheme, host, path = ''] = WEB_URL_PATTERN.exec(href) ?? [];
    const followsOtherScheme = text.endsWith('://', start);
    if (!scheme || !host || followsOtherScheme || NON_ADDRESS_PATTERN.test(value)) {
      return [];
    }
    const origin = `${scheme}://${host}`.toLowerCase();
    return [{ url: origin + path, host: host.toLowerCase(), startIndex: start, endIndex: end }];
  });
}
