import { Body, Controller, Delete, HttpCode, HttpStatus, Post, Put } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse, ApiOperation, ApiTags } from '@nestjs/swagger';
import { CurrentPrincipal, type Principal } from '../auth/principal';
import { LimitPerAccount, PASSWORD_ATTEMPTS_PER_MINUTE } from '../auth/rate-limit.guard';
import { AccountService } from './account.service';
import { PasswordChangeDto, PasswordConfirmationDto, RecoveryCodeDto } from './dto/account.dto';

@ApiTags('account')
@ApiBearerAuth()
@Controller('account')
@LimitPerAccount(PASSWORD_ATTEMPTS_PER_MINUTE)
export class AccountController {
  constructor(private readonly accountService: AccountService) {}

  @Put('password')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Changes the password and revokes every other session' })
  changePassword(
    @CurrentPrincipal() principal: Principal,
    @Body() body: PasswordChangeDto,
  ): Promise<void> {
    return this.accountService.changePassword(principal, body);
  }

  @Post('recovery-code')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Replaces the recovery code' })
  @ApiOkResponse({ type: RecoveryCodeDto })
  async replaceRecoveryCode(
    @CurrentPrincipal() { accountId }: Principal,
    @Body() { password }: PasswordConfirmationDto,
  ): Promise<RecoveryCodeDto> {
    return { recoveryCode: await this.accountService.replaceRecoveryCode(accountId, password) };
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Deletes the account with its records, files, sessions and logs' })
  deleteAccount(
    @CurrentPrincipal() { accountId }: Principal,
    @Body() { password }: PasswordConfirmationDto,
  ): Promise<void> {
    return this.accountService.deleteAccount(accountId, password);
  }
}
