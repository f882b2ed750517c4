import { Controller, Get } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse, ApiOperation, ApiTags } from '@nestjs/swagger';
import { CurrentPrincipal, type Principal } from '../auth/principal';
import { LimitPerAccount } from '../auth/rate-limit.guard';
import { RequireAccountKey } from '../auth/require-account-key.decorator';
import { PlaintextReportDto } from './dto/media.dto';
import { MediaService } from './media.service';

@ApiTags('account')
@ApiBearerAuth()
@Controller('account/plaintext')
@RequireAccountKey()
@LimitPerAccount(120)
export class PlaintextController {
  constructor(private readonly mediaService: MediaService) {}

  @Get()
  @ApiOperation({ summary: 'Lists what the account still holds from before encryption' })
  @ApiOkResponse({ type: PlaintextReportDto })
  reportPlaintext(@CurrentPrincipal() { accountId }: Principal): Promise<PlaintextReportDto> {
    return this.mediaService.reportPlaintext(accountId);
  }
}
