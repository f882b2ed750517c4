import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface BookingSample {
  name: string;
  text: string;
  /** The fields that each card must have. */
  expectedCards: Record<string, string>[];
}

export const SAMPLE_REFERENCE_DATE = '2027-05-20';

const SAMPLE_DIRECTORY = join(__dirname, '../fixtures/bookings');

/** In a fixture file, `#### name` starts a sample and each `= field=value; …` line is a card. */
export function readBookingSamples(): BookingSample[] {
  return readdirSync(SAMPLE_DIRECTORY)
    .flatMap(fileName =>
      readFileSync(join(SAMPLE_DIRECTORY, fileName), 'utf8')
        .split(/^#### /m)
        .slice(1),
    )
    .map(section => {
      const [name = '', ...lines] = section.trimEnd().split('\n');
      const cardLines = lines.filter(line => line.startsWith('= '));
      return {
        name,
        text: lines.slice(cardLines.length).join('\n'),
        expectedCards: cardLines.map(line =>
          Object.fromEntries(
            line
              .slice(2)
              .split('; ')
              .map(field => field.split('=')),
          ),
        ),
      };
    });
}

export function getSampleText(name: string): string {
  const sample = readBookingSamples().find(candidate => candidate.name === name);
  if (!sample) {
    throw new Error(`no booking sample has name (${name})`);
  }
  return sample.text;
}
