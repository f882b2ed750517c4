import { calculateSoftmax } from '@stopfolio/core/extraction/bookings/model/LinearModel';
import type { Random } from './Random';

export interface TrainingRow {
  features: string[];
  label: string;
}

export interface StoredModel {
  labels: string[];
  rows: string[];
}

interface Parameter {
  /** One per label. */
  weights: number[];
  squaredGradient: number;
}

const EPOCH_COUNT = 3;
const LEARNING_RATE = 0.12;
/** Damps the first steps of a rare feature. */
const INITIAL_SQUARED_GRADIENT = 1;
/** Hiding features at random keeps the model from relying on one feature that real texts may lack. */
const DROPOUT_PROBABILITY = 0.35;
/** Features with smaller weights are not stored. */
const MIN_STORED_WEIGHT = 0.1;

/** Fits a multinomial logistic regression with AdaGrad. */
export function fitModel(rows: TrainingRow[], random: Random): StoredModel {
  const labels = [...new Set(rows.map(row => row.label))].sort();
  const parameters = new Map<string, Parameter>();
  const getParameter = (feature: string): Parameter => {
    const parameter = parameters.get(feature) ?? {
      weights: labels.map(() => 0),
      squaredGradient: INITIAL_SQUARED_GRADIENT,
    };
    parameters.set(feature, parameter);
    return parameter;
  };
  const examples = rows.map(row => ({
    label: row.label,
    parameters: row.features.map(getParameter),
  }));
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    for (const example of random.shuffleItems(examples)) {
      const activeParameters = example.parameters.filter(
        () => !random.drawBoolean(DROPOUT_PROBABILITY),
      );
      const scores = labels.map((_, index) =>
        activeParameters.reduce((sum, { weights }) => sum + (weights[index] ?? 0), 0),
      );
      const gradients = calculateSoftmax(scores).map(
        (probability, index) => probability - Number(labels[index] === example.label),
      );
      const squaredNorm = gradients.reduce((sum, gradient) => sum + gradient ** 2 / 2, 0);
      for (const parameter of activeParameters) {
        parameter.squaredGradient += squaredNorm;
        const stepSize = LEARNING_RATE / Math.sqrt(parameter.squaredGradient);
        gradients.forEach((gradient, index) => {
          parameter.weights[index] = (parameter.weights[index] ?? 0) - stepSize * gradient;
        });
      }
    }
  }
  return { labels, rows: serializeWeights(parameters) };
}

/** Weights are stored in tenths, scaled for inputs from which no feature is dropped. */
function serializeWeights(parameters: Map<string, Parameter>): string[] {
  return [...parameters]
    .filter(([, { weights }]) => weights.some(weight => Math.abs(weight) >= MIN_STORED_WEIGHT))
    .map(([feature, { weights }]) =>
      [feature, ...weights.map(weight => Math.round(weight * 10 * (1 - DROPOUT_PROBABILITY)))].join(
        ' ',
      ),
    )
    .sort();
}
