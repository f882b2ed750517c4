import { loadAirportDirectory } from '@stopfolio/core/airports/loadAirportDirectory';
import { MODEL_TASKS } from '@stopfolio/core/extraction/bookings/model/LinearModel';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateExample } from './examples/generateExample';
import { fitModel, type TrainingRow } from './training/fitModel';
import { listTrainingRows } from './training/listTrainingRows';
import { Random } from './training/Random';

const SEED = 2027;
const EXAMPLE_COUNT = 16_000;
const OUTPUT_PATH = join(
  __dirname,
  '../../core/src/extraction/bookings/model/weights.generated.json',
);

async function trainModel(): Promise<void> {
  const airports = await loadAirportDirectory();
  const random = new Random(SEED);
  const rowsByTask = new Map(MODEL_TASKS.map(task => [task, [] as TrainingRow[]]));
  // Rows share one copy of each feature's text, which keeps the training set small in memory.
  const featurePool = new Map<string, string>();
  const internFeature = (feature: string): string =>
    featurePool.get(feature) ?? (featurePool.set(feature, feature) && feature);

  for (let index = 0; index < EXAMPLE_COUNT; index++) {
    const exampleRows = listTrainingRows(generateExample(random, airports), airports);
    for (const [task, rows] of rowsByTask) {
      exampleRows[task]?.forEach(row =>
        rows.push({ ...row, features: row.features.map(internFeature) }),
      );
    }
  }
  const models = [...rowsByTask].map(([task, rows]) => {
    const model = fitModel(rows, random);
    console.log(`${task}: ${rows.length} candidates, ${model.rows.length} features`);
    return [task, model];
  });
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(Object.fromEntries(models))}\n`);
}

void trainModel();
