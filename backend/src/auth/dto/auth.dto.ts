import {
  loginSchema,
  recoverySchema,
  refreshTokenSchema,
  registrationSchema,
  tokensSchema,
  tokensWithRecoveryCodeSchema,
} from '@stopfolio/core/account/accountSchemas';
import { createZodDto } from 'nestjs-zod';

export class RegistrationDto extends createZodDto(registrationSchema) {}
export class CredentialsDto extends createZodDto(loginSchema) {}
export class RecoveryDto extends createZodDto(recoverySchema) {}
export class RefreshTokenDto extends createZodDto(refreshTokenSchema) {}
export class TokensDto extends createZodDto(tokensSchema) {}
export class TokensWithRecoveryCodeDto extends createZodDto(tokensWithRecoveryCodeSchema) {}
