import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { SyncModule } from '../sync/sync.module';
import { MaintenanceService } from './maintenance.service';

@Module({ imports: [SyncModule, MediaModule], providers: [MaintenanceService] })
export class MaintenanceModule {}
