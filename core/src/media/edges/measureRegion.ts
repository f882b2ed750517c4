import { containsPoint, type Point, type Quadrilateral } from '../../foundation/geometry';
import type { ImagePlanes } from './imagePlanes';

interface SurfaceCell extends Point {
  columnIndex: number;
  rowIndex: number;
  whiteness: number;
  tint: number;
  hasPrint: boolean;
}

export type SurfaceGrid = SurfaceCell[][];

export interface RegionMeasures {
  /** The median, from 0 to 255. */
  whiteness: number;
  /** The fraction of the region that holds print. */
  printDensity: number;
  /** The fraction of its sheet's print that lies outside the region. */
  excludedPrintFraction: number;
}

const CELL_SIZE_PX = 6;
const MIN_PRINT_CONTRAST = 0.2;
const WHITENESS_TOLERANCE = 0.2;
const TINT_TOLERANCE = 10;
const FLOOD_STEPS = [-3, -1, 1, 3].flatMap(step => [
  { x: step, y: 0 },
  { x: 0, y: step },
]);

export function buildSurfaceGrid(planes: ImagePlanes): SurfaceGrid {
  return Array.from({ length: Math.floor(planes.height / CELL_SIZE_PX) }, (_, rowIndex) =>
    Array.from({ length: Math.floor(planes.width / CELL_SIZE_PX) }, (_, columnIndex) =>
      measureCell(planes, columnIndex, rowIndex),
    ),
  );
}

export function measureRegion(grid: SurfaceGrid, corners: Quadrilateral): RegionMeasures {
  const innerCells = grid.flatMap(row => row.filter(cell => containsPoint(corners, cell)));
  const whiteness = getMedianLevel(innerCells.map(cell => cell.whiteness));
  const tint = getMedianLevel(innerCells.map(cell => cell.tint));

  // A flood fill finds the rest of the sheet when a fold or a stripe was taken for its edge.
  const sheetCells = new Set(innerCells);
  let sheetPrintCount = 0;
  for (const { columnIndex, rowIndex, hasPrint } of sheetCells) {
    sheetPrintCount += Number(hasPrint);
    for (const step of FLOOD_STEPS) {
      const neighbor = grid[rowIndex + step.y]?.[columnIndex + step.x];
      if (
        neighbor &&
        neighbor.whiteness >= whiteness * (1 - WHITENESS_TOLERANCE) &&
        Math.abs(neighbor.tint - tint) <= TINT_TOLERANCE
      ) {
        sheetCells.add(neighbor);
      }
    }
  }
  const printCount = innerCells.filter(cell => cell.hasPrint).length;
  return {
    whiteness,
    printDensity: printCount / Math.max(1, innerCells.length),
    excludedPrintFraction: (sheetPrintCount - printCount) / Math.max(1, sheetPrintCount),
  };
}

function getMedianLevel(levels: number[]): number {
  return Uint8Array.from(levels).sort()[levels.length >> 1] ?? 0;
}

function measureCell(planes: ImagePlanes, columnIndex: number, rowIndex: number): SurfaceCell {
  let minSurface = 255;
  let minWhiteness = 255;
  for (let offsetY = 0; offsetY < CELL_SIZE_PX; offsetY++) {
    const start = (rowIndex * CELL_SIZE_PX + offsetY) * planes.width + columnIndex * CELL_SIZE_PX;
    for (let index = start; index < start + CELL_SIZE_PX; index++) {
      minSurface = Math.min(minSurface, planes.surface[index]!);
      minWhiteness = Math.min(minWhiteness, planes.whiteness[index]!);
    }
  }
  const x = (columnIndex + 0.5) * CELL_SIZE_PX;
  const y = (rowIndex + 0.5) * CELL_SIZE_PX;
  const tint = planes.tint[y * planes.width + x]!;
  const hasPrint = minWhiteness < minSurface * (1 - MIN_PRINT_CONTRAST);
  return { x, y, columnIndex, rowIndex, whiteness: minSurface, tint, hasPrint };
}
