import { Module } from '@nestjs/common';
import { SyncController } from './sync.controller';
import { SyncService } from './sync.service';
import { WaitingPulls } from './waiting-pulls';

@Module({
  controllers: [SyncController],
  providers: [SyncService, WaitingPulls],
  exports: [SyncService],
})
export class SyncModule {}
