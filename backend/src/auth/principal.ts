import { createParamDecorator, HttpStatus, type ExecutionContext } from '@nestjs/common';
import { normalizeIp } from '@nestjs/throttler';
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

/** Passport sets `user` to false for a request without a valid access token. */
export function findPrincipal(context: ExecutionContext): Principal | null {
  return context.switchToHttp().getRequest<{ user: Principal | false }>().user || null;
}

export const CurrentPrincipal = createParamDecorator((_data: unknown, context) =>
  findPrincipal(context),
);

/** Whom a request counts against: its account, or without a valid token its network address. */
export function getClientKey({ user, ip = '' }: { user?: unknown; ip?: string }): string {
  return user ? (user as Principal).accountId : normalizeIp(ip);
}

export function createInvalidTokenException(): ApiException {
  return new ApiException(
    HttpStatus.UNAUTHORIZED,
    'invalid_token',
    'the access token is missing, expired or revoked',
  );
}

export function createKeyMismatchException(): ApiException {
  return new ApiException(
    HttpStatus.CONFLICT,
    'key_mismatch',
    "the device's key is not the account's: sign in again",
  );
}
