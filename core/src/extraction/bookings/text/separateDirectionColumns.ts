import { foldText } from '../../printed/foldText';
import { findConcept } from '../vocabulary/findConcept';

const MAX_HEADING_LENGTH = 40;

/** Moves a return journey that is printed beside the outbound one below it. `text` is normalized. */
export function separateDirectionColumns(text: string): string {
  const lines: string[] = [];
  let returnLines: string[] = [];
  for (const line of text.split('\n')) {
    const cells = line.split('\t').filter(Boolean);
    if (returnLines.length > 0 ? cells.length % 2 === 0 : isDirectionHeader(cells)) {
      lines.push(cells.slice(0, cells.length / 2).join('\t'));
      returnLines.push(cells.slice(cells.length / 2).join('\t'));
    } else {
      lines.push([...returnLines, line].join('\n'));
      returnLines = [];
    }
  }
  return [...lines, ...returnLines].join('\n');
}

function isDirectionHeader(cells: string[]): boolean {
  const hasConcept = (cell: string, concept: string): boolean =>
    cell.length <= MAX_HEADING_LENGTH &&
    foldText(cell)
      .split(/[^a-z]+/)
      .some(word => findConcept(word) === concept);
  return (
    cells.length === 2 &&
    cells.every((cell, index) => hasConcept(cell, index === 0 ? 'outbound' : 'return'))
  );
}
