/** A rule's score: each weight times its count, where true counts once. */
export function sumWeights<Name extends string>(
  weights: Record<Name, number>,
  evidence: Record<Name, number | boolean>,
): number {
  let score = 0;
  for (const name in weights) {
    score += weights[name] * Number(evidence[name]);
  }
  return score;
}

export function sortByScore<Item extends { score: number }>(items: Item[]): Item[] {
  return [...items].sort((left, right) => right.score - left.score);
}

/** The confidence of a rule's result, which is either certain or shown as uncertain. */
export function getRuleConfidence(isCertain: unknown): number {
  return isCertain ? 0.9 : 0.5;
}
