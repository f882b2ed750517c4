import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readJsonLines } from './readJsonLines';
import { startTesseractScanner } from './startTesseractScanner';

const MIN_FOUND_PERCENT = 85;

/** Whether `text` holds the digits of `total`, with any grouping and either decimal separator. */
function containsTotal(text: string, total: string): boolean {
  const [integerDigits = '', fractionDigits = ''] = total.split('.');
  const integerPattern = integerDigits.replace(/\B(?=(\d{3})+$)/g, '[., ]?');
  const fractionPattern = fractionDigits && ` ?[.,] ?${fractionDigits.replace(/0$/, '0?')}`;
  return new RegExp(`(?<!\\d)${integerPattern}${fractionPattern}(?!\\d)`).test(text);
}

/** Each directory holds images and a `labels.jsonl` with their `file`, `country` and `total`. */
async function checkDirectories(directories: string[]): Promise<void> {
  const scanner = await startTesseractScanner();
  let [presentCount, foundCount] = [0, 0];
  for (const directory of directories) {
    const labels = readJsonLines<Record<'file' | 'country' | 'total', string>>(
      join(directory, 'labels.jsonl'),
    );
    for (const { file, country, total } of labels) {
      const receipt = await scanner.scanImage(readFileSync(join(directory, file)), country);
      if (containsTotal(receipt.text, total)) {
        presentCount++;
        foundCount += Number(Number(receipt.total) === Number(total));
      }
    }
  }
  await scanner.stopScanner();
  const foundPercent = Math.round((1000 * foundCount) / presentCount) / 10;
  console.log(JSON.stringify({ presentCount, foundCount, foundPercent }));
  process.exitCode = foundPercent >= MIN_FOUND_PERCENT ? 0 : 1;
}

void checkDirectories(process.argv.slice(2));
