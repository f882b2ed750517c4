import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { AllowGuests } from './allow-guests.decorator';
import { createInvalidTokenException, findPrincipal } from './principal';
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
    if (principal && (await this.sessionRepository.hasSession(principal.sessionId))) {
      return true;
    }
    if (principal) {
      this.revokedSessions.set(principal.sessionId, true);
    }
    throw createInvalidTokenException();
  }
}
