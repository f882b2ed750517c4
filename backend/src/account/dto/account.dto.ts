import {
  passwordChangeSchema,
  passwordConfirmationSchema,
  recoveryCodeSchema,
} from '@stopfolio/core/account/accountSchemas';
import { createZodDto } from 'nestjs-zod';

export class PasswordChangeDto extends createZodDto(passwordChangeSchema) {}
export class PasswordConfirmationDto extends createZodDto(passwordConfirmationSchema) {}
export class RecoveryCodeDto extends createZodDto(recoveryCodeSchema) {}
