import { Body, Controller, Get, Header, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import {
  ApiBearerAuth,
  ApiBody,
  ApiGoneResponse,
  ApiOkResponse,
  ApiOperation,
  ApiTags,
} from '@nestjs/swagger';
import { LIMITS } from '@stopfolio/core/foundation/limits';
import { CurrentPrincipal, type Principal } from '../auth/principal';
import { LimitPerAccount } from '../auth/rate-limit.guard';
import { AcceptBody } from '../http/body.interceptor';
import {
  PullQueryDto,
  PullResponseDto,
  PushRequestDto,
  PushResponseDto,
  ValidPushRequestDto,
} from './dto/sync.dto';
import { SyncService } from './sync.service';

@ApiTags('sync')
@ApiBearerAuth()
@ApiGoneResponse({ description: 'The checkpoint is unknown: the database was restored' })
@Controller('sync')
@LimitPerAccount(600)
export class SyncController {
  constructor(private readonly syncService: SyncService) {}

  @Post('push')
  @AcceptBody({
    maxByteCount: LIMITS.syncRequestByteCount,
    maxValueCount: LIMITS.syncRequestValueCount,
    maxItemValueCount: LIMITS.recordValueCount,
  })
  @HttpCode(HttpStatus.OK)
  @Header('Content-Type', 'application/json')
  @ApiOperation({ summary: 'Merges changed records and returns their stored versions' })
  @ApiBody({ type: ValidPushRequestDto })
  @ApiOkResponse({ type: PushResponseDto })
  pushRecords(
    @CurrentPrincipal() { accountId }: Principal,
    @Body() body: PushRequestDto,
  ): Promise<string> {
    return this.syncService.pushRecords(accountId, body);
  }

  @Get('pull')
  @Header('Content-Type', 'application/json')
  @ApiOperation({ summary: 'Returns one page of the records changed after a timestamp' })
  @ApiOkResponse({ type: PullResponseDto })
  pullRecords(
    @CurrentPrincipal() { accountId }: Principal,
    @Query() { since, checkpoint }: PullQueryDto,
  ): Promise<string> {
    return this.syncService.pullRecords(accountId, since, checkpoint);
  }
}
