export const CAPTION_SEPARATOR = ' · ';

/** Joins the parts of a one-line caption, omitting those that are empty or absent. */
export function joinCaptionParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(CAPTION_SEPARATOR);
}
