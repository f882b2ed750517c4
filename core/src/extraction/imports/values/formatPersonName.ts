const TITLE_PATTERN = /\s(?:MR|MRS|MS|MISS|MSTR|DR|CHD|INF)$/;

/** Turns the airlines' `DOE/JANE MS` into `Jane Doe`. Other notations stay as they are. */
export function formatPersonName(text: string): string {
  const [familyName, givenName] = text.trim().split('/');
  if (givenName === undefined || /\p{Ll}/u.test(text)) {
    return text.trim();
  }
  return `${givenName.replace(TITLE_PATTERN, '').trim()} ${familyName}`
    .trim()
    .replace(
      /(\p{L})(\p{L}+)/gu,
      (_word, initial: string, rest: string) => initial + rest.toLowerCase(),
    );
}
