import type { LinearModel, ModelTask } from './LinearModel';
import storedModels from './weights.generated.json';

const models = new Map<ModelTask, LinearModel>();

/** A stored row is a feature and its weights in tenths, separated by spaces. */
export function getModel(task: ModelTask): LinearModel {
  let model = models.get(task);
  if (!model) {
    const { labels, rows } = storedModels[task];
    const entries = rows.map((row): [string, number[]] => {
      const [feature = '', ...weights] = row.split(' ');
      return [feature, weights.map(weight => Number(weight) / 10)];
    });
    model = { labels, weights: new Map(entries) };
    models.set(task, model);
  }
  return model;
}
