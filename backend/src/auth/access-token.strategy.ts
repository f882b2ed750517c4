import { Injectable } from '@nestjs/common';
import { PassportStrategy } from '@nestjs/passport';
import { ExtractJwt, Strategy } from 'passport-jwt';
import { ServerConfig } from '../app.dependencies';
import type { AccessTokenClaims, Principal } from './principal';

@Injectable()
export class AccessTokenStrategy extends PassportStrategy(Strategy) {
  constructor(config: ServerConfig) {
    super({
      jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
      secretOrKey: config.jwtSecret,
      algorithms: ['HS256'],
    });
  }

  validate({ sub, sid }: AccessTokenClaims): Principal {
    return { accountId: sub, sessionId: sid };
  }
}
