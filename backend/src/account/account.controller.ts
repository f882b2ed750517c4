import { Body, Controller, Delete, HttpCode, HttpStatus, Put } from '@nestjs/common';
import { ApiBearerAuth, ApiOperation, ApiTags } from '@nestjs/swagger';
import { CurrentPrincipal, type Principal } from '../auth/principal';
import { LimitPerAccount, PASSWORD_ATTEMPTS_PER_MINUTE } from '../auth/rate-limit.guard';
import { AccountService } from './account.service';
import { KeyChangeDto, ProofDto } from './dto/account.dto';

@ApiTags('account')
@ApiBearerAuth()
@Controller('account')
@LimitPerAccount(PASSWORD_ATTEMPTS_PER_MINUTE)
export class AccountController {
  constructor(private readonly accountService: AccountService) {}

  @Put('keys')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Replaces credentials. A new password revokes every other session.' })
  replaceKeys(@CurrentPrincipal() principal: Principal, @Body() body: KeyChangeDto): Promise<void> {
    return this.accountService.replaceKeys(principal, body);
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Deletes the account with its records, files, sessions and logs' })
  deleteAccount(
    @CurrentPrincipal() { accountId }: Principal,
    @Body() { authKey }: ProofDto,
  ): Promise<void> {
    return this.accountService.deleteAccount(accountId, authKey);
  }
}
