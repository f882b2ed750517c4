import { Body, Controller, Get, HttpCode, HttpStatus, Put } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse, ApiOperation, ApiTags } from '@nestjs/swagger';
import { CurrentPrincipal, type Principal } from '../auth/principal';
import { LimitPerAccount } from '../auth/rate-limit.guard';
import { EntitlementDto, PurchaseReportDto } from './dto/pro.dto';
import { EntitlementService } from './entitlement.service';

@ApiTags('account')
@ApiBearerAuth()
@Controller('account/entitlement')
@LimitPerAccount(60)
export class ProController {
  constructor(private readonly entitlementService: EntitlementService) {}

  @Get()
  @ApiOperation({ summary: "Returns the longest of the account's grant and purchases" })
  @ApiOkResponse({ type: EntitlementDto })
  getEntitlement(@CurrentPrincipal() { accountId }: Principal): Promise<EntitlementDto> {
    return this.entitlementService.getEntitlement(accountId);
  }

  @Put()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({
    summary: "Verifies and stores the signed purchases that this device's store lists",
  })
  reportPurchases(
    @CurrentPrincipal() principal: Principal,
    @Body() { proofs }: PurchaseReportDto,
  ): Promise<void> {
    return this.entitlementService.reportPurchases(principal, proofs);
  }
}
