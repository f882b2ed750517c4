import { Controller, Get, Header } from '@nestjs/common';
import { ApiOkResponse, ApiOperation, ApiTags } from '@nestjs/swagger';
import { capabilitiesSchema } from '@stopfolio/core/api/capabilities';
import { createZodDto } from 'nestjs-zod';
import { ServerConfig } from '../app.dependencies';
import { AllowGuests } from '../auth/allow-guests.decorator';
import { LookupProviders } from '../lookups/lookup-providers';

class CapabilitiesDto extends createZodDto(capabilitiesSchema) {}

@ApiTags('look-ups')
@Controller('capabilities')
@AllowGuests()
export class CapabilitiesController {
  constructor(
    private readonly providers: LookupProviders,
    private readonly config: ServerConfig,
  ) {}

  @Get()
  @Header('Cache-Control', 'no-store')
  @ApiOperation({ summary: 'What this server offers, so that the app promises nothing else' })
  @ApiOkResponse({ type: CapabilitiesDto })
  getCapabilities(): CapabilitiesDto {
    const { geocoder, weather, rates, flights, tiles } = this.providers;
    return {
      addresses: geocoder !== null,
      weather: weather !== null,
      rates: rates !== null,
      flightStatus: flights !== null,
      mapTiles: tiles !== null,
      requiresInvitation: this.config.invitationCode !== undefined,
      includesPro: this.config.includesPro,
    };
  }
}
