import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Post, Put } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse, ApiOperation, ApiTags } from '@nestjs/swagger';
import { CurrentPrincipal, type Principal } from '../auth/principal';
import { LimitPasswordAttempts } from '../auth/rate-limit.guard';
import { AccountService } from './account.service';
import {
  EntitlementDto,
  PasswordChangeDto,
  PasswordConfirmationDto,
  RecoveryCodeDto,
} from './dto/account.dto';
import { EntitlementService } from './entitlement.service';

@ApiTags('account')
@ApiBearerAuth()
@Controller('account')
export class AccountController {
  constructor(
    private readonly accountService: AccountService,
    private readonly entitlementService: EntitlementService,
  ) {}

  @Put('password')
  @HttpCode(HttpStatus.NO_CONTENT)
  @LimitPasswordAttempts()
  @ApiOperation({ summary: 'Changes the password and revokes every other session' })
  changePassword(
    @CurrentPrincipal() principal: Principal,
    @Body() body: PasswordChangeDto,
  ): Promise<void> {
    return this.accountService.changePassword(principal, body);
  }

  @Post('recovery-code')
  @HttpCode(HttpStatus.OK)
  @LimitPasswordAttempts()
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
  @LimitPasswordAttempts()
  @ApiOperation({ summary: 'Deletes the account with its records, files, sessions and logs' })
  deleteAccount(
    @CurrentPrincipal() { accountId }: Principal,
    @Body() { password }: PasswordConfirmationDto,
  ): Promise<void> {
    return this.accountService.deleteAccount(accountId, password);
  }

  @Get('entitlement')
  @ApiOperation({ summary: "Returns the best entitlement among the account's devices and grants" })
  @ApiOkResponse({ type: EntitlementDto })
  getEntitlement(@CurrentPrincipal() { accountId }: Principal): Promise<EntitlementDto> {
    return this.entitlementService.getEntitlement(accountId);
  }

  @Put('entitlement')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: "Stores the result of this device's store check" })
  reportEntitlement(
    @CurrentPrincipal() principal: Principal,
    @Body() body: EntitlementDto,
  ): Promise<void> {
    return this.entitlementService.reportEntitlement(principal, body);
  }
}
