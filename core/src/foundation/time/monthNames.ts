import monthsByLanguage from './monthNames.generated.json';

/**
 * Maps month names and abbreviations, as `foldName` returns them, to month numbers from 1. Where
 * two languages give one name to different months, the earlier one in the table wins.
 * `languages` are ISO 639-1 codes; without them, every language of the table counts.
 */
export function createMonthIndex(
  foldName: (name: string) => string,
  languages?: string[],
): Map<string, number> {
  return new Map(
    Object.entries(monthsByLanguage)
      .filter(([language]) => languages?.includes(language) ?? true)
      .flatMap(([, months]) => Object.entries<number>(months))
      .map(([name, month]) => [foldName(name), month] as const)
      .reverse(),
  );
}
