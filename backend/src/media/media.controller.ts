import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  Put,
  Req,
  Res,
} from '@nestjs/common';
import {
  ApiBearerAuth,
  ApiBody,
  ApiConsumes,
  ApiOkResponse,
  ApiOperation,
  ApiProduces,
  ApiTags,
} from '@nestjs/swagger';
import type { Request, Response } from 'express';
import { pipeline } from 'node:stream/promises';
import { CurrentPrincipal, type Principal } from '../auth/principal';
import { LimitPerAccount } from '../auth/rate-limit.guard';
import { RequireAccountKey } from '../auth/require-account-key.decorator';
import { AcceptBody } from '../http/body.interceptor';
import { readBodyChunks } from '../http/request-body';
import { MediaIdListDto, MediaParametersDto, StoredMediaDto } from './dto/media.dto';
import { MediaService } from './media.service';

const BINARY_TYPE = 'application/octet-stream';
const BINARY_SCHEMA = { type: 'string', format: 'binary' };

/** Whatever a file holds, a browser saves it and never renders or runs it. */
const DOWNLOAD_HEADERS = {
  'Content-Type': BINARY_TYPE,
  'Content-Disposition': 'attachment',
  'Content-Security-Policy': "default-src 'none'; sandbox",
};

@ApiTags('media')
@ApiBearerAuth()
@Controller('media')
@RequireAccountKey()
@LimitPerAccount(3000)
export class MediaController {
  constructor(private readonly mediaService: MediaService) {}

  @Post('missing')
  @LimitPerAccount(600)
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Returns those of the given ids that have no encrypted file' })
  @ApiOkResponse({ type: MediaIdListDto })
  async findMissingMedia(
    @CurrentPrincipal() { accountId }: Principal,
    @Body() { ids }: MediaIdListDto,
  ): Promise<MediaIdListDto> {
    return { ids: await this.mediaService.findMissingMediaIds(accountId, ids) };
  }

  @Put(':id')
  @AcceptBody('stream')
  @ApiOperation({ summary: 'Stores a file, whole or not at all' })
  @ApiConsumes(BINARY_TYPE)
  @ApiBody({ schema: BINARY_SCHEMA })
  @ApiOkResponse({ type: StoredMediaDto })
  async uploadMedia(
    @CurrentPrincipal() { accountId }: Principal,
    @Param() { id }: MediaParametersDto,
    @Req() request: Request,
  ): Promise<StoredMediaDto> {
    const upload = {
      stream: readBodyChunks(request),
      byteCount: Number(request.headers['content-length'] ?? 0),
    };
    return { byteCount: await this.mediaService.storeMedia(accountId, id, upload) };
  }

  @Get(':id')
  @ApiOperation({ summary: 'Returns a file' })
  @ApiProduces(BINARY_TYPE)
  @ApiOkResponse({ schema: BINARY_SCHEMA })
  async downloadMedia(
    @CurrentPrincipal() { accountId }: Principal,
    @Param() { id }: MediaParametersDto,
    @Res() response: Response,
  ): Promise<void> {
    const { stream, byteCount } = await this.mediaService.openMedia(accountId, id);
    response.set({ ...DOWNLOAD_HEADERS, 'Content-Length': byteCount });
    await pipeline(stream, response).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
        throw error;
      }
    });
  }
}
