import { Injectable, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { AuthGuard } from '@nestjs/passport';
import { AllowGuests } from './allow-guests.decorator';
import { createInvalidTokenException, type Principal } from './principal';
import { SessionRepository } from './session.repository';

/** Requires a token of a live session. On a route open to guests, no session is looked up. */
@Injectable()
export class AccessTokenGuard extends AuthGuard('jwt') {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessionRepository: SessionRepository,
  ) {
    super();
  }

  override async canActivate(context: ExecutionContext): Promise<boolean> {
    await super.canActivate(context);
    if (this.reflector.getAllAndOverride(AllowGuests, [context.getHandler(), context.getClass()])) {
      return true;
    }
    const { user } = context.switchToHttp().getRequest<{ user: Principal | false }>();
    if (!user || !(await this.sessionRepository.hasSession(user.sessionId))) {
      throw createInvalidTokenException();
    }
    return true;
  }

  override handleRequest<User>(_error: unknown, user: User): User {
    return user;
  }
}
