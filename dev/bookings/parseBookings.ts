import { loadExtractionContext } from '@stopfolio/core/extraction/bookings/ExtractionContext';
import { proposeCards } from '@stopfolio/core/extraction/bookings/proposeCards';
import { readFileSync } from 'node:fs';
import { summarizeCards } from './summarizeCards';

/** Reads a JSON Lines manifest of `{file, referenceDate}` and prints `{file, cards}` for each line. */
async function parseBookings(manifestPath: string): Promise<void> {
  const lines = readFileSync(manifestPath, 'utf8')
    .split('\n')
    .filter(line => line.trim());
  for (const line of lines) {
    const { file, referenceDate } = JSON.parse(line);
    try {
      console.log(
        JSON.stringify({
          file,
          cards: summarizeCards(
            proposeCards(readFileSync(file, 'utf8'), await loadExtractionContext(referenceDate)),
          ),
        }),
      );
    } catch (error) {
      console.error(`${file}: ${error}`);
      console.log(JSON.stringify({ file, cards: [], error: String(error) }));
    }
  }
}

const [manifestPath] = process.argv.slice(2);
if (manifestPath) {
  void parseBookings(manifestPath);
} else {
  console.error('usage: npm run -s parse:bookings -- MANIFEST');
  process.exitCode = 2;
}
