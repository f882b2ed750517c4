import { KEY_ID_HEADER } from '@stopfolio/core/sync/protocol';
import type { Request } from 'express';
import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiException } from '../common/api-exception';
import { AllowGuests } from './allow-guests.decorator';
import {
  createInvalidTokenException,
  createKeyMismatchException,
  findPrincipal,
} from './principal';
import { AccountKeyRequirement } from './require-account-key.decorator';
import { RevokedSessions } from './revoked-sessions';
import { SessionRepository } from './session.repository';

/** Requires a token of a live session. On a route open to guests, no session is looked up. */
@Injectable()
export class SessionGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessionRepository: SessionRepository,
    private readonly revokedSessions: RevokedSessions,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.getAllAndOverride(AllowGuests, [context.getHandler(), context.getClass()])) {
      return true;
    }
    const principal = findPrincipal(context);
    const account =
      principal && (await this.sessionRepository.findSessionAccount(principal.sessionId));
    if (account) {
      if (this.reflector.get(AccountKeyRequirement, context.getClass())) {
        assertKeyId(context.switchToHttp().getRequest<Request>().get(KEY_ID_HEADER), account.keyId);
      }
      return true;
    }
    if (principal) {
      this.revokedSessions.set(principal.sessionId, true);
    }
    throw createInvalidTokenException();
  }
}

function assertKeyId(keyId: string | undefined, expectedKeyId: string | null): void {
  if (!keyId) {
    throw new ApiException(
      426,
      'upgrade_required',
      `the ${KEY_ID_HEADER} header is missing: update the app`,
    );
  }
  if (keyId !== expectedKeyId) {
    throw createKeyMismatchException();
  }
}
