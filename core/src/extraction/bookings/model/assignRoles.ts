import type { FieldValue } from '../Booking';
import type { Candidate } from '../features/contextFeatures';
import {
  listStateFeatures,
  type ScheduleCandidate,
  type ScheduleState,
} from '../features/scheduleCandidates';
import { findLabelledRole } from '../features/timeFeatures';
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

// Costs are negative natural logarithms.
const UNPAIRED_END_COST = 3;
const CONTRADICTED_LABEL_COST = 3;
const SKIPPED_TIME_COST = 0.4;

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

/**
 * Viterbi decoding: the most probable sequence of `start`, `end` and `other` for the candidates.
 * With `isPaired`, as for a journey's times, an `end` that follows no `start` is penalized, and
 * so is a role that contradicts the time's label.
 */
export function decodeScheduleRoles(
  model: LinearModel,
  candidates: ScheduleCandidate[],
  tokens: Token[],
  isPaired: boolean,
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
    const labelledRole = findLabelledRole(tokens, firstIndex);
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
        const logProbability =
          path.logProbability +
          Math.log(confidence) -
          (isPaired ? getPairingCost(state, role, labelledRole) : 0);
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

function getPairingCost(state: ScheduleState, role: string, labelledRole = role): number {
  return (
    (role === 'other' ? SKIPPED_TIME_COST : 0) +
    (role === 'end' && state !== 'start' ? UNPAIRED_END_COST : 0) +
    (role === labelledRole ? 0 : CONTRADICTED_LABEL_COST)
  );
}
