import { Module } from '@nestjs/common';
import { EntitlementService } from './entitlement.service';
import { ProController } from './pro.controller';

@Module({ controllers: [ProController], providers: [EntitlementService] })
export class ProModule {}
