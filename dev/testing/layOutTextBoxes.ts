import { mapCorners, type Point } from '@stopfolio/core/foundation/geometry';
import type { TextBox } from '@stopfolio/core/foundation/adapters/TextRecognizer';

const CHARACTER_WIDTH = 12;
const TEXT_HEIGHT = 20;
const LINE_HEIGHT = 26;

/** The boxes that an engine would report for monospaced `text`. Two spaces separate boxes. */
export function layOutTextBoxes(
  text: string,
  transformPoint = (point: Point): Point => point,
): TextBox[] {
  return text.split('\n').flatMap((line, lineIndex) =>
    [...line.matchAll(/\S+( \S+)*/g)].map(match => {
      const [left, top] = [match.index * CHARACTER_WIDTH, lineIndex * LINE_HEIGHT];
      const [right, bottom] = [left + match[0].length * CHARACTER_WIDTH, top + TEXT_HEIGHT];
      const corners = [
        { x: left, y: top },
        { x: right, y: top },
        { x: right, y: bottom },
        { x: left, y: bottom },
      ] as const;
      return { text: match[0], corners: mapCorners(corners, transformPoint) };
    }),
  );
}
