import { entitlementSchema } from '@stopfolio/core/pro/proAccess';
import { purchaseReportSchema } from '@stopfolio/core/pro/purchases';
import { createZodDto } from 'nestjs-zod';

export class EntitlementDto extends createZodDto(entitlementSchema) {}
export class PurchaseReportDto extends createZodDto(purchaseReportSchema) {}
