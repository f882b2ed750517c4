import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse, ApiOperation, ApiTags } from '@nestjs/swagger';
import { findCoordinates } from '@stopfolio/core/foundation/coordinates';
import type { Place } from '@stopfolio/core/maps/place';
import { LookupRoute } from '../auth/lookup-route.decorator';
import { PlaceDto, PlaceQueryDto } from './dto/geo.dto';
import { GeoService } from './geo.service';

@ApiTags('look-ups')
@Controller('geo')
@LookupRoute(240)
export class GeoController {
  constructor(private readonly geoService: GeoService) {}

  @Get('search')
  @ApiOperation({ summary: 'Cities, islands, airports and street addresses, best first' })
  @ApiOkResponse({ type: [PlaceDto] })
  searchPlaces(@Query() { q: query, kind, lat, lon }: PlaceQueryDto): Promise<Place[]> {
    return kind === 'address'
      ? this.geoService.searchAddresses(
          query,
          findCoordinates({ lat: lat ?? null, lon: lon ?? null }),
        )
      : this.geoService.searchPlaces(query);
  }
}
