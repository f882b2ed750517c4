import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse, ApiOperation, ApiTags } from '@nestjs/swagger';
import type { FlightStatus } from '@stopfolio/core/flights/flightStatus';
import { LookupRoute } from '../auth/lookup-route.decorator';
import { LookupProviders, requireProvider } from '../lookups/lookup-providers';
import { FlightQueryDto, FlightStatusDto } from './dto/flights.dto';

@ApiTags('look-ups')
@Controller('flights')
@LookupRoute(20)
export class FlightsController {
  constructor(private readonly providers: LookupProviders) {}

  @Get('status')
  @ApiOperation({ summary: 'Every leg that departs under a flight number on a date' })
  @ApiOkResponse({ type: FlightStatusDto })
  getFlightStatus(@Query() query: FlightQueryDto): Promise<FlightStatus> {
    return requireProvider(this.providers, 'flights').getFlightStatus(query);
  }
}
