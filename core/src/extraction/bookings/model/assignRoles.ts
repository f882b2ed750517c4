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

/** Linked backwards. */
interface RolePath {
  logProbability: number;
  mention?: ScheduleMention;
  previous?: RolePath;
}

/** The cost of a role after a state, as a negative natural logarithm. */
export type RoleCost = (state: ScheduleState, role: string) => number;

/** Generated examples make the model too sure of layouts that it has not seen. */
const MIN_ROLE_PROBABILITY = 0.015;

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
 * `createRoleCost` adds what rules know about the token at an index.
 */
export function decodeScheduleRoles(
  model: LinearModel,
  candidates: ScheduleCandidate[],
  tokens: Token[],
  createRoleCost?: (tokens: Token[], index: number) => RoleCost,
): ScheduleMention[] {
  let paths = new Map<ScheduleState, RolePath>([['none', { logProbability: 0 }]]);
  for (const candidate of candidates) {
    const { firstIndex, lastIndex } = candidate;
    const value = tokens[firstIndex]?.value ?? '';
    const baseScores = addFeatureWeights(
      model,
      candidate.features,
      model.labels.map(() => 0),
    );
    const getRoleCost = createRoleCost?.(tokens, firstIndex);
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
          Math.log(confidence + MIN_ROLE_PROBABILITY) -
          (getRoleCost?.(state, role) ?? 0);
        if (logProbability > (nextPaths.get(nextState)?.logProbability ?? -Infinity)) {
          const mention = { firstIndex, lastIndex, value, confidence, role, probabilities };
          nextPaths.set(nextState, { logProbability, mention, previous: path });
        }
      }
    }
    paths = nextPaths;
  }
  const mentions: ScheduleMention[] = [];
  let [path] = [...paths.values()].sort(
    (left, right) => right.logProbability - left.logProbability,
  );
  for (; path?.mention; path = path.previous) {
    mentions.push(path.mention);
  }
  return mentions.reverse();
}
