import type { FieldValue } from '../Booking';
import type { Candidate } from '../features/contextFeatures';
import {
  listStateFeatures,
  type ScheduleCandidate,
  type ScheduleState,
} from '../features/scheduleCandidates';
import type { Span, Token } from '../text/Token';
import {
  addFeatureWeights,
  calculateSoftmax,
  predictProbabilities,
  type LinearModel,
} from './LinearModel';

/** A value, where the text has it, and the probability of its role. */
export type Mention = Span & FieldValue;

export interface ScheduleMention extends Mention {
  role: string;
  /** The probability of each role. */
  probabilities: Record<string, number>;
}

interface RolePath {
  logProbability: number;
  mentions: ScheduleMention[];
}

/** Gives each candidate its probability of having `role`. */
export function scoreCandidates(
  model: LinearModel,
  candidates: Candidate[],
  role: string,
  getValue: (span: Span) => string,
): Mention[] {
  const labelIndex = model.labels.indexOf(role);
  return candidates.map(({ features, ...span }) => ({
    ...span,
    value: getValue(span),
    confidence: predictProbabilities(model, features)[labelIndex] ?? 0,
  }));
}

/** The most probable mention; the first of equals. */
export function findBestMention<Item extends FieldValue>(
  mentions: Item[],
  minConfidence: number,
): Item | undefined {
  return mentions
    .filter(mention => mention.confidence >= minConfidence)
    .sort((left, right) => right.confidence - left.confidence)[0];
}

/** Viterbi decoding: the most probable sequence of `start`, `end` and `other` for the candidates. */
export function decodeScheduleRoles(
  model: LinearModel,
  candidates: ScheduleCandidate[],
  tokens: Token[],
): ScheduleMention[] {
  let paths = new Map<ScheduleState, RolePath>([['none', { logProbability: 0, mentions: [] }]]);
  for (const candidate of candidates) {
    const { firstIndex, lastIndex } = candidate;
    const value = tokens[firstIndex]?.value ?? '';
    const baseScores = addFeatureWeights(
      model,
      candidate.features,
      model.labels.map(() => 0),
    );
    const nextPaths = new Map<ScheduleState, RolePath>();
    for (const [state, path] of paths) {
      const distribution = calculateSoftmax(
        addFeatureWeights(model, listStateFeatures(candidate, state), baseScores),
      );
      const probabilities = Object.fromEntries(
        model.labels.map((role, index) => [role, distribution[index] ?? 0]),
      );
      for (const [role, confidence] of Object.entries(probabilities)) {
        const nextState = role === 'start' || role === 'end' ? role : state;
        const logProbability = path.logProbability + Math.log(confidence);
        if (logProbability > (nextPaths.get(nextState)?.logProbability ?? -Infinity)) {
          const mention = { firstIndex, lastIndex, value, confidence, role, probabilities };
          nextPaths.set(nextState, { logProbability, mentions: [...path.mentions, mention] });
        }
      }
    }
    paths = nextPaths;
  }
  return (
    [...paths.values()].sort((left, right) => right.logProbability - left.logProbability)[0]
      ?.mentions ?? []
  );
}
