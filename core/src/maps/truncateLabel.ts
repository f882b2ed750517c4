const MAX_LABEL_LENGTH = 20;

/** Shortens a stop's name to fit a map label or a weather caption. */
export function truncateLabel(name: string): string {
  const characters = [...name];
  return characters.length > MAX_LABEL_LENGTH
    ? `${characters
        .slice(0, MAX_LABEL_LENGTH - 1)
        .join('')
        .trimEnd()}…`
    : name;
}
