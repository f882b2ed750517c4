import type { Response } from 'express';
import {
  Body,
  Controller,
  Get,
  Header,
  HttpCode,
  HttpStatus,
  Post,
  Query,
  Res,
} from '@nestjs/common';
import {
  ApiBearerAuth,
  ApiBody,
  ApiGoneResponse,
  ApiOkResponse,
  ApiOperation,
  ApiTags,
} from '@nestjs/swagger';
import { LIMITS } from '@stopfolio/core/foundation/limits';
import { createInvalidTokenException, CurrentPrincipal, type Principal } from '../auth/principal';
import { LimitPerAccount } from '../auth/rate-limit.guard';
import { RequireAccountKey } from '../auth/require-account-key.decorator';
import { SessionRepository } from '../auth/session.repository';
import { AcceptBody } from '../http/body.interceptor';
import {
  PullQueryDto,
  PullResponseDto,
  PushRequestDto,
  PushResponseDto,
  ValidPushRequestDto,
} from './dto/sync.dto';
import { SyncService } from './sync.service';
import { WaitingPulls } from './waiting-pulls';

@ApiTags('sync')
@ApiBearerAuth()
@ApiGoneResponse({ description: 'The checkpoint is unknown: the database was restored' })
@Controller('sync')
@RequireAccountKey()
@LimitPerAccount(600)
export class SyncController {
  constructor(
    private readonly syncService: SyncService,
    private readonly waitingPulls: WaitingPulls,
    private readonly sessionRepository: SessionRepository,
  ) {}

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
  async pullRecords(
    @CurrentPrincipal() { accountId, sessionId }: Principal,
    @Query() { since, checkpoint, waitMs }: PullQueryDto,
    @Res({ passthrough: true }) response: Response,
  ): Promise<string> {
    const controller = new AbortController();
    response.once('close', () => controller.abort());
    // The wait begins before the read, so that no change falls between the two.
    const change =
      waitMs > 0 && this.waitingPulls.waitForChange(accountId, waitMs, controller.signal);
    const page = await this.syncService.pullRecords(accountId, since, checkpoint);
    if (!change || page.hasChanges) {
      return page.json;
    }
    await change;
    if (controller.signal.aborted) {
      return page.json;
    }
    if (!(await this.sessionRepository.findSessionAccount(sessionId))) {
      throw createInvalidTokenException();
    }
    return (await this.syncService.pullRecords(accountId, since, checkpoint)).json;
  }
}
