import * as z from 'zod';
import { shortTextSchema } from '../records/fieldSchemas';

export const MAX_TILE_ZOOM = 18;

/** The body of `GET /tiles/source`. */
export const tileSourceSchema = z.object({ attribution: shortTextSchema });

export type TileSource = z.output<typeof tileSourceSchema>;

export interface TileIndex {
  z: number;
  x: number;
  y: number;
}
