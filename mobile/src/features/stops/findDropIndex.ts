/** The index at which a row lands after a drag of `offset`; it passes a neighbour at half its height. */
export function findDropIndex(rowHeights: number[], sourceIndex: number, offset: number): number {
  const direction = offset < 0 ? -1 : 1;
  let index = sourceIndex;
  let remainingDistance = Math.abs(offset);
  while (remainingDistance > (rowHeights[index + direction] ?? Infinity) / 2) {
    index += direction;
    remainingDistance -= rowHeights[index] ?? 0;
  }
  return index;
}
