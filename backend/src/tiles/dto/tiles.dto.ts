import { MAX_TILE_ZOOM, tileSourceSchema } from '@stopfolio/core/maps/tileSource';
import { createZodDto } from 'nestjs-zod';
import * as z from 'zod';
import { numberParameterSchema } from '../../lookups/number-parameter.schema';

const indexSchema = numberParameterSchema.pipe(z.int().nonnegative());

export class TileIndexDto extends createZodDto(
  z
    .object({ z: indexSchema.pipe(z.int().max(MAX_TILE_ZOOM)), x: indexSchema, y: indexSchema })
    .refine(tile => Math.max(tile.x, tile.y) < 2 ** tile.z, 'x and y must be less than 2^z'),
) {}

export class TileSourceDto extends createZodDto(tileSourceSchema) {}
