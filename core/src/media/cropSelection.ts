import {
  clampFraction,
  FULL_IMAGE_CORNERS,
  getArea,
  getCorner,
  getDistance,
  isConvexClockwise,
  mapCorners,
  rotateCorners,
  type Point,
  type Quadrilateral,
} from '../foundation/geometry';

/** What the user sees while cropping: the image turned clockwise, and corners over that view. */
export interface CropSelection {
  corners: Quadrilateral;
  quarterTurnCount: number;
}

const MIN_AREA_FRACTION = 0.01;

export function rotateSelection({ corners, quarterTurnCount }: CropSelection): CropSelection {
  return {
    corners: mapCorners(rotateCorners(corners, 1), ({ x, y }) => ({ x: 1 - y, y: x })),
    quarterTurnCount: (quarterTurnCount + 1) % 4,
  };
}

/** `imageCorners` refer to the unturned image; null selects all of it. */
export function createSelection(
  imageCorners: Quadrilateral | null,
  quarterTurnCount = 0,
): CropSelection {
  return setSelectionRotation(
    { corners: imageCorners ?? FULL_IMAGE_CORNERS, quarterTurnCount: 0 },
    quarterTurnCount,
  );
}

/** The selection in the unturned image; null when it leaves the image as it is. */
export function getImageCorners(selection: CropSelection): Quadrilateral | null {
  return selection.quarterTurnCount === 0 && isWholeImage(selection)
    ? null
    : rotateCorners(setSelectionRotation(selection, 0).corners, selection.quarterTurnCount);
}

export function isWholeImage({ corners }: CropSelection): boolean {
  return corners.every(
    (corner, index) => getDistance(corner, getCorner(FULL_IMAGE_CORNERS, index)) === 0,
  );
}

/** Ignores a move that would fold or collapse the page. */
export function moveCorner(
  selection: CropSelection,
  cornerIndex: number,
  target: Point,
): CropSelection {
  const corners = mapCorners(selection.corners, (corner, index) =>
    index === cornerIndex ? { x: clampFraction(target.x), y: clampFraction(target.y) } : corner,
  );
  return isConvexClockwise(corners) && getArea(corners) >= MIN_AREA_FRACTION
    ? { ...selection, corners }
    : selection;
}

function setSelectionRotation(selection: CropSelection, quarterTurnCount: number): CropSelection {
  return selection.quarterTurnCount === quarterTurnCount
    ? selection
    : setSelectionRotation(rotateSelection(selection), quarterTurnCount);
}
