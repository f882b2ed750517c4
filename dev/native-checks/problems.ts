/** One message for each distinct item of `expected` that `actual` lacks. */
export function listMissing(
  expected: Iterable<string>,
  actual: Iterable<string>,
  formatMessage: (item: string) => string,
): string[] {
  const actualItems = new Set(actual);
  return [...new Set(expected)].filter(item => !actualItems.has(item)).map(formatMessage);
}

/** A message unless `actual` and `expected` hold the same distinct values. */
export function compareSets(subject: string, actual: string[], expected: string[]): string[] {
  const [actualText, expectedText] = [actual, expected].map(items =>
    [...new Set(items)].sort().join(', '),
  );
  return actualText === expectedText && expected.length > 0
    ? []
    : [`${subject} (${actualText}) must be (${expectedText})`];
}

/** Prints the outcome and sets the exit code. */
export function reportProblems(title: string, problems: string[]): void {
  console.log(`${problems.length === 0 ? 'pass' : 'FAIL'}  ${title}`);
  for (const problem of problems) {
    console.log(`      ${problem}`);
    process.exitCode = 1;
  }
}
