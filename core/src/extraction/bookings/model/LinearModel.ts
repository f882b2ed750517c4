/** Multinomial logistic regression over binary features. */
export interface LinearModel {
  labels: string[];
  /** One weight per label, for each feature. */
  weights: Map<string, number[]>;
}

export const MODEL_TASKS = ['kind', 'date', 'time', 'code', 'phone'] as const;

export type ModelTask = (typeof MODEL_TASKS)[number];

/** The probability of each of `model.labels`. */
export function predictProbabilities(model: LinearModel, features: string[]): number[] {
  return calculateSoftmax(
    addFeatureWeights(
      model,
      features,
      model.labels.map(() => 0),
    ),
  );
}

/** Returns `baseScores` plus the weights of `features`. */
export function addFeatureWeights(
  model: LinearModel,
  features: string[],
  baseScores: number[],
): number[] {
  const scores = [...baseScores];
  for (const feature of features) {
    model.weights.get(feature)?.forEach((weight, labelIndex) => {
      scores[labelIndex] = (scores[labelIndex] ?? 0) + weight;
    });
  }
  return scores;
}

export function calculateSoftmax(scores: number[]): number[] {
  const maxScore = Math.max(...scores);
  const exponentials = scores.map(score => Math.exp(score - maxScore));
  const sum = exponentials.reduce((total, value) => total + value, 0);
  return exponentials.map(value => value / sum);
}
