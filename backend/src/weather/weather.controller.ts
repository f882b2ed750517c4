import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse, ApiOperation, ApiTags } from '@nestjs/swagger';
import { getForecastPosition, type Forecast } from '@stopfolio/core/weather/forecast';
import { LookupRoute } from '../auth/lookup-route.decorator';
import { GeoService } from '../geo/geo.service';
import { LookupProviders, requireProvider } from '../lookups/lookup-providers';
import { ForecastDto, WeatherQueryDto } from './dto/weather.dto';

@ApiTags('look-ups')
@Controller('weather')
@LookupRoute(120)
export class WeatherController {
  constructor(
    private readonly providers: LookupProviders,
    private readonly geoService: GeoService,
  ) {}

  @Get()
  @ApiOperation({
    summary: 'Current weather and the daily forecast at a position rounded to 0.01°',
  })
  @ApiOkResponse({ type: ForecastDto })
  async getForecast(@Query() query: WeatherQueryDto): Promise<Forecast> {
    const provider = requireProvider(this.providers, 'weather');
    const position = getForecastPosition(query);
    return provider.getForecast(position, await this.geoService.findElevationM(position));
  }
}
