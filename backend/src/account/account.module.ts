import { Module } from '@nestjs/common';
import { AccountController } from './account.controller';
import { AccountService } from './account.service';
import { EntitlementService } from './entitlement.service';

@Module({ controllers: [AccountController], providers: [AccountService, EntitlementService] })
export class AccountModule {}
