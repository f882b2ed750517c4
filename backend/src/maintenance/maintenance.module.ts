import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module';
import { MediaModule } from '../media/media.module';
import { SyncModule } from '../sync/sync.module';
import { MaintenanceService } from './maintenance.service';

@Module({ imports: [AccountModule, SyncModule, MediaModule], providers: [MaintenanceService] })
export class MaintenanceModule {}
