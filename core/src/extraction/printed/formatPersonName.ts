/** A title may be joined to the given name, which then keeps three letters: AMR is a name. */
const TITLE_PATTERN = /(\p{L}{3})(?:MRS?|MSTR)$|\s(?:MRS?|MS|MISS|MSTR|DR|CHD|INF)$/u;

/** Turns the airlines' `DOE/JANE MS` into `Jane Doe`. Other notations keep their order and case. */
export function formatPersonName(text: string): string {
  const name = text.trim().replace(/\s+/g, ' ');
  const [familyName, givenName] = name.split(/ ?\/ ?/);
  if (givenName === undefined) {
    return name;
  }
  return `${givenName.replace(TITLE_PATTERN, '$1')} ${familyName}`
    .trim()
    .replace(
      /(\p{Lu})(\p{Lu}+)/gu,
      (_word, initial: string, rest: string) => initial + rest.toLowerCase(),
    );
}
