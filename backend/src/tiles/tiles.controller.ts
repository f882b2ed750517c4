import { Controller, Get, Param, StreamableFile } from '@nestjs/common';
import { ApiOkResponse, ApiOperation, ApiProduces, ApiTags } from '@nestjs/swagger';
import type { TileSource } from '@stopfolio/core/maps/tileSource';
import { LookupRoute } from '../auth/lookup-route.decorator';
import { LookupProviders, requireProvider } from '../lookups/lookup-providers';
import { TileIndexDto, TileSourceDto } from './dto/tiles.dto';

@ApiTags('look-ups')
@Controller('tiles')
@LookupRoute(1200)
export class TilesController {
  constructor(private readonly providers: LookupProviders) {}

  @Get('source')
  @ApiOperation({ summary: 'The attribution that a map must show with the tiles' })
  @ApiOkResponse({ type: TileSourceDto })
  getTileSource(): TileSource {
    return { attribution: requireProvider(this.providers, 'tiles').attribution };
  }

  @Get(':z/:x/:y')
  @ApiOperation({ summary: 'One raster map tile in Web Mercator' })
  @ApiProduces('image/png', 'image/jpeg', 'image/webp')
  async getTile(@Param() index: TileIndexDto): Promise<StreamableFile> {
    const { bytes, contentType } = await requireProvider(this.providers, 'tiles').getTile(index);
    return new StreamableFile(bytes, { type: contentType });
  }
}
