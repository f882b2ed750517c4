import { Injectable } from '@nestjs/common';
import { AuthGuard } from '@nestjs/passport';

/** Reads the principal from the access token. It refuses nothing, and makes no database query. */
@Injectable()
export class AccessTokenGuard extends AuthGuard('jwt') {
  override handleRequest<User>(_error: unknown, user: User): User {
    return user;
  }
}
