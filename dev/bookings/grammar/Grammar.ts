/**
 * Rules by name. A rule is its alternatives, separated by `|`: one string for all languages, or one
 * each for English, German, French, Spanish, Italian, Portuguese and Dutch. A label's name is
 * capitalized. `{kindX}` refers to the rule `flightX`, `trainX` and so on.
 */
export type Grammar = Record<string, string | string[]>;
