/** Replaces each key of `replacements` in one pass, preferring the longest. Keys are plain text. */
export function replaceTokens(text: string, replacements: Record<string, string>): string {
  const tokens = Object.keys(replacements).sort((left, right) => right.length - left.length);
  return text.replace(new RegExp(tokens.join('|'), 'g'), token => replacements[token] ?? token);
}
