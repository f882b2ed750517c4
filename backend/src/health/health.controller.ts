import { Controller, Get, HttpStatus } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Persistence } from '../app.dependencies';
import { AllowGuests } from '../auth/allow-guests.decorator';
import { ApiException } from '../common/api-exception';

@ApiTags('health')
@Controller('health')
@AllowGuests()
export class HealthController {
  constructor(private readonly persistence: Persistence) {}

  @Get()
  @ApiOperation({ summary: 'Answers 200 when the database and media storage work, otherwise 503' })
  async getHealth(): Promise<{ status: 'ok' }> {
    await this.persistence.checkHealth().catch(() => {
      throw new ApiException(
        HttpStatus.SERVICE_UNAVAILABLE,
        'storage_unavailable',
        'the database or the media directory is unavailable',
      );
    });
    return { status: 'ok' };
  }
}
