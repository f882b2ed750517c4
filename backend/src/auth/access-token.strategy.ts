import { Injectable } from '@nestjs/common';
import { PassportStrategy } from '@nestjs/passport';
import { ExtractJwt, Strategy } from 'passport-jwt';
import { ServerConfig } from '../app.dependencies';
import type { AccessTokenClaims, Principal } from './principal';
import { RevokedSessions } from './revoked-sessions';

@Injectable()
export class AccessTokenStrategy extends PassportStrategy(Strategy) {
  constructor(
    config: ServerConfig,
    private readonly revokedSessions: RevokedSessions,
  ) {
    super({
      jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
      secretOrKey: config.jwtSecret,
      algorithms: ['HS256'],
    });
  }

  validate({ sub, sid }: AccessTokenClaims): Principal | false {
    return !this.revokedSessions.has(sid) && { accountId: sub, sessionId: sid };
  }
}
