import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse, ApiOperation, ApiTags } from '@nestjs/swagger';
import { roundCoordinates } from '@stopfolio/core/foundation/coordinates';
import type { Forecast } from '@stopfolio/core/weather/forecast';
import { LookupRoute } from '../auth/lookup-route.decorator';
import { LookupProviders, requireProvider } from '../lookups/lookup-providers';
import { ForecastDto, WeatherQueryDto } from './dto/weather.dto';

@ApiTags('look-ups')
@Controller('weather')
@LookupRoute(120)
export class WeatherController {
  constructor(private readonly providers: LookupProviders) {}

  @Get()
  @ApiOperation({ summary: 'Current weather and the daily forecast at a position rounded to 0.1°' })
  @ApiOkResponse({ type: ForecastDto })
  getForecast(@Query() query: WeatherQueryDto): Promise<Forecast> {
    return requireProvider(this.providers, 'weather').getForecast(roundCoordinates(query));
  }
}
