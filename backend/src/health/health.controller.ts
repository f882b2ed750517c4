import { Controller, Get, HttpStatus } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { LIMITS } from '@stopfolio/core/foundation/limits';
import { Persistence } from '../app.dependencies';
import { AllowGuests } from '../auth/allow-guests.decorator';
import { ApiException } from '../common/api-exception';
import { createDiskFullException } from '../media/upload-slots';

@ApiTags('health')
@Controller('health')
@AllowGuests()
export class HealthController {
  constructor(private readonly persistence: Persistence) {}

  @Get()
  @ApiOperation({ summary: 'Answers 200 when the database works and uploads fit, otherwise 503' })
  async getHealth(): Promise<{ status: 'ok' }> {
    await this.persistence.checkHealth().catch(() => {
      throw new ApiException(
        HttpStatus.SERVICE_UNAVAILABLE,
        'storage_unavailable',
        'the database or the media directory is unavailable',
      );
    });
    if ((await this.persistence.mediaStorage.getAvailableByteCount()) < LIMITS.mediaByteCount) {
      throw createDiskFullException();
    }
    return { status: 'ok' };
  }
}
