import { Module, type DynamicModule, type OnApplicationShutdown } from '@nestjs/common';
import { APP_FILTER, APP_INTERCEPTOR, APP_PIPE } from '@nestjs/core';
import { ZodValidationPipe } from 'nestjs-zod';
import { AccountModule } from './account/account.module';
import { AccountRepository } from './account/account.repository';
import { Persistence, ServerClock, ServerConfig, type AppDependencies } from './app.dependencies';
import { AuthModule } from './auth/auth.module';
import { SessionRepository } from './auth/session.repository';
import { CapabilitiesController } from './capabilities/capabilities.controller';
import { ApiExceptionFilter } from './common/api-exception.filter';
import { HealthController } from './health/health.controller';
import { BodyInterceptor } from './http/body.interceptor';
import { ConnectionDrainService } from './http/connection-drain.service';
import { LookupsModule } from './lookups/lookups.module';
import { MaintenanceModule } from './maintenance/maintenance.module';
import { MediaModule } from './media/media.module';
import { MediaStorage } from './media/media.storage';
import { EntitlementRepository } from './pro/entitlement.repository';
import { ProModule } from './pro/pro.module';
import { ChangeChannel } from './sync/change.channel';
import { SyncModule } from './sync/sync.module';
import { SyncRepository } from './sync/sync.repository';

@Module({
  imports: [AuthModule, AccountModule, ProModule, SyncModule, MediaModule, MaintenanceModule],
  controllers: [HealthController, CapabilitiesController],
  providers: [
    ConnectionDrainService,
    { provide: APP_INTERCEPTOR, useClass: BodyInterceptor },
    { provide: APP_PIPE, useClass: ZodValidationPipe },
    { provide: APP_FILTER, useClass: ApiExceptionFilter },
  ],
})
export class AppModule implements OnApplicationShutdown {
  constructor(private readonly persistence: Persistence) {}

  static register({ config, clock, persistence, lookupProviders }: AppDependencies): DynamicModule {
    const providers = [
      { provide: ServerConfig, useValue: config },
      { provide: ServerClock, useValue: clock },
      { provide: Persistence, useValue: persistence },
      { provide: AccountRepository, useValue: persistence.accountRepository },
      { provide: SessionRepository, useValue: persistence.sessionRepository },
      { provide: EntitlementRepository, useValue: persistence.entitlementRepository },
      { provide: SyncRepository, useValue: persistence.syncRepository },
      { provide: ChangeChannel, useValue: persistence.changeChannel },
      { provide: MediaStorage, useValue: persistence.mediaStorage },
    ];
    const imports = [LookupsModule.register(lookupProviders)];
    return { module: AppModule, global: true, imports, providers, exports: providers };
  }

  onApplicationShutdown(): Promise<void> {
    return this.persistence.closeConnections();
  }
}
