import { createParamDecorator, HttpStatus } from '@nestjs/common';
import { ApiException } from '../common/api-exception';

/** The identity that an access token proves. */
export interface Principal {
  accountId: string;
  sessionId: string;
}

export interface AccessTokenClaims {
  sub: string;
  sid: string;
}

export const CurrentPrincipal = createParamDecorator(
  (_data: unknown, context) => context.switchToHttp().getRequest<{ user: Principal }>().user,
);

export function createInvalidTokenException(): ApiException {
  return new ApiException(
    HttpStatus.UNAUTHORIZED,
    'invalid_token',
    'the access token is missing, expired or revoked',
  );
}
