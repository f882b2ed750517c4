import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse, ApiOperation, ApiTags } from '@nestjs/swagger';
import type { RateTable } from '@stopfolio/core/rates/rateTable';
import { LookupRoute } from '../auth/lookup-route.decorator';
import { LookupProviders, requireProvider } from '../lookups/lookup-providers';
import { RateTableDto } from './dto/rates.dto';

@ApiTags('look-ups')
@Controller('rates')
@LookupRoute(60)
export class RatesController {
  constructor(private readonly providers: LookupProviders) {}

  @Get()
  @ApiOperation({ summary: 'The whole table of exchange rates' })
  @ApiOkResponse({ type: RateTableDto })
  getRateTable(): Promise<RateTable> {
    return requireProvider(this.providers, 'rates').getRateTable();
  }
}
