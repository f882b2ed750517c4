/** A language whose words count only in a text that is written in it, since they collide with others. */
export interface Language {
  /** ISO 639-1 codes, for the month names. */
  codes: string[];
  /** From Sunday. The spellings of one day are separated by slashes. */
  weekdays: string;
  /** Lines of `concept: words` or `tag: words`, also separated by semicolons. A final `*` marks a stem. */
  words: string;
}
