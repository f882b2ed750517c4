import type { TileImage, TileProvider } from '@stopfolio/backend/src/lookups/lookup-providers';
import type { TileIndex } from '@stopfolio/core/maps/tileSource';
import { TILE_SIZE, unprojectPoint } from '@stopfolio/core/maps/viewport';
import { hashToFraction } from './hashToFraction';

const COLORS = {
  water: '#b5d9e8',
  land: '#f4f1ea',
  border: '#c4b9c9',
  street: '#ffffff',
  avenue: '#fbe3a6',
  building: '#e2dbd0',
  park: '#c9e5bd',
};
const MIN_STREET_ZOOM = 12;
const BLOCKS_PER_SIDE = 4;
const BLOCK_SIZE = TILE_SIZE / BLOCKS_PER_SIDE;

/** Draws real coasts at low zoom and an invented street plan, different in each tile, at high zoom. */
export class FakeTileProvider implements TileProvider {
  readonly attribution = 'Sample map';

  async getTile(index: TileIndex): Promise<TileImage> {
    const { default: sharp } = await import('sharp');
    const content = index.z < MIN_STREET_ZOOM ? await renderCoasts(index) : renderStreets(index);
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE}" height="${TILE_SIZE}">${content}</svg>`;
    return { bytes: await sharp(Buffer.from(svg)).png().toBuffer(), contentType: 'image/png' };
  }
}

async function renderCoasts({ z, x, y }: TileIndex): Promise<string> {
  const { drawOutline } = await import('@stopfolio/core/maps/outlineDrawing');
  const center = unprojectPoint({ x: (x + 0.5) / 2 ** z, y: (y + 0.5) / 2 ** z });
  const { landPath, borderPath } = drawOutline({
    center,
    zoom: z,
    width: TILE_SIZE,
    height: TILE_SIZE,
  });
  return `<rect width="100%" height="100%" fill="${COLORS.water}"/><path d="${landPath}" fill="${COLORS.land}"/><path d="${borderPath}" fill="none" stroke="${COLORS.border}"/>`;
}

function renderStreets({ z, x, y }: TileIndex): string {
  const blocks = Array.from({ length: BLOCKS_PER_SIDE ** 2 }, (_, blockIndex) => {
    const left = (blockIndex % BLOCKS_PER_SIDE) * BLOCK_SIZE;
    const top = Math.floor(blockIndex / BLOCKS_PER_SIDE) * BLOCK_SIZE;
    return `<g transform="translate(${left} ${top})">${renderBlock(hashToFraction(z, x, y, blockIndex))}</g>`;
  });
  const avenuePath = `${x % 2 ? 'M64 0V256' : ''}${y % 2 ? 'M0 128H256' : ''}`;
  return `<rect width="100%" height="100%" fill="${COLORS.street}"/>${blocks.join('')}<path d="${avenuePath}" stroke="${COLORS.avenue}" stroke-width="9"/>`;
}

function renderBlock(fraction: number): string {
  const renderGround = (color: string): string =>
    `<rect x="3" y="3" width="58" height="58" rx="4" fill="${color}"/>`;
  if (fraction < 0.14) {
    return renderGround(fraction < 0.03 ? COLORS.water : COLORS.park);
  }
  const splitX = 18 + Math.floor(fraction * 28);
  const splitY = 18 + (Math.floor(fraction * 1000) % 28);
  return `${renderGround(COLORS.land)}<rect x="8" y="8" width="48" height="48" fill="${COLORS.building}"/><path d="M${splitX} 6V58M6 ${splitY}H58" stroke="${COLORS.land}" stroke-width="4"/>`;
}
