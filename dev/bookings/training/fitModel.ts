import { predictProbabilities, type LinearModel } from '@stopfolio/core/bookings/model/LinearModel';
import type { Random } from './Random';

export interface TrainingRow {
  features: string[];
  label: string;
}

export interface StoredModel {
  labels: string[];
  rows: string[];
}

const EPOCH_COUNT = 5;
const INITIAL_LEARNING_RATE = 0.03;
const WEIGHT_DECAY = 0.0003;
/** Hiding features at random keeps the model from relying on one cue that real texts may lack. */
const DROPOUT_PROBABILITY = 0.2;
/** In tenths. Features with smaller weights are not stored. */
const MIN_STORED_WEIGHT = 1;

/** Fits a multinomial logistic regression by stochastic gradient descent. */
export function fitModel(rows: TrainingRow[], random: Random): StoredModel {
  const labels = [...new Set(rows.map(row => row.label))].sort();
  const model: LinearModel = { labels, weights: new Map() };
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const learningRate = INITIAL_LEARNING_RATE / (1 + epoch);
    for (const row of random.shuffleItems(rows)) {
      const features = row.features.filter(() => !random.drawBoolean(DROPOUT_PROBABILITY));
      const gradients = predictProbabilities(model, features).map(
        (probability, index) => probability - Number(labels[index] === row.label),
      );
      for (const feature of features) {
        const weights = model.weights.get(feature) ?? labels.map(() => 0);
        weights.forEach((weight, index) => {
          weights[index] =
            weight - learningRate * ((gradients[index] ?? 0) + WEIGHT_DECAY * weight);
        });
        model.weights.set(feature, weights);
      }
    }
  }
  return { labels, rows: serializeWeights(model) };
}

function serializeWeights(model: LinearModel): string[] {
  return [...model.weights]
    .filter(([, weights]) => weights.some(weight => Math.abs(weight * 10) >= MIN_STORED_WEIGHT))
    .map(([feature, weights]) =>
      [feature, ...weights.map(weight => Math.round(weight * 10))].join(' '),
    )
    .sort();
}
