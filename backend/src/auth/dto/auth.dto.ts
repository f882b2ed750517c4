import {
  refreshTokenSchema,
  registrationRequestSchema,
  signInRequestSchema,
  signInResponseSchema,
  tokensSchema,
} from '@stopfolio/core/account/accountProtocol';
import { createZodDto } from 'nestjs-zod';

export class RegistrationDto extends createZodDto(registrationRequestSchema) {}
export class SignInRequestDto extends createZodDto(signInRequestSchema) {}
export class SignInResponseDto extends createZodDto(signInResponseSchema) {}
export class RefreshTokenDto extends createZodDto(refreshTokenSchema) {}
export class TokensDto extends createZodDto(tokensSchema) {}
