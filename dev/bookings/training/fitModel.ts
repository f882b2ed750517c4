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

const EPOCH_COUNT = 3;
const LEARNING_RATE = 0.12;
/** Damps the first steps of a rare feature. */
const INITIAL_SQUARED_GRADIENT = 1;
/** Hiding features at random keeps the model from relying on one cue that real texts may lack. */
const DROPOUT_PROBABILITY = 0.25;
/** Features with smaller weights are not stored. */
const MIN_STORED_WEIGHT = 0.1;

/** Fits a multinomial logistic regression with AdaGrad. */
export function fitModel(rows: TrainingRow[], random: Random): StoredModel {
  const labels = [...new Set(rows.map(row => row.label))].sort();
  const model: LinearModel = { labels, weights: new Map() };
  const squaredGradients = new Map<string, number>();
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    for (const row of random.shuffleItems(rows)) {
      const features = row.features.filter(() => !random.drawBoolean(DROPOUT_PROBABILITY));
      const gradients = predictProbabilities(model, features).map(
        (probability, index) => probability - Number(labels[index] === row.label),
      );
      const squaredNorm = gradients.reduce((sum, gradient) => sum + gradient ** 2 / 2, 0);
      for (const feature of features) {
        const squaredSum =
          (squaredGradients.get(feature) ?? INITIAL_SQUARED_GRADIENT) + squaredNorm;
        const weights = model.weights.get(feature);
        const stepSize = LEARNING_RATE / Math.sqrt(squaredSum);
        squaredGradients.set(feature, squaredSum);
        model.weights.set(
          feature,
          gradients.map((gradient, index) => (weights?.[index] ?? 0) - stepSize * gradient),
        );
      }
    }
  }
  return { labels, rows: serializeWeights(model) };
}

/** Weights are stored in tenths, scaled for inputs from which no feature is dropped. */
function serializeWeights(model: LinearModel): string[] {
  return [...model.weights]
    .filter(([, weights]) => weights.some(weight => Math.abs(weight) >= MIN_STORED_WEIGHT))
    .map(([feature, weights]) =>
      [feature, ...weights.map(weight => Math.round(weight * 10 * (1 - DROPOUT_PROBABILITY)))].join(
        ' ',
      ),
    )
    .sort();
}
