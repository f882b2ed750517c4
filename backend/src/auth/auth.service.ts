import { HttpStatus, Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { days } from '@nestjs/throttler';
import type {
  RegistrationRequest,
  SignInRequest,
  SignInResponse,
  Tokens,
} from '@stopfolio/core/account/accountProtocol';
import { randomUUID } from 'node:crypto';
import { AccountRepository, type Account } from '../account/account.repository';
import { convertCredentials } from '../account/convert-credentials';
import { ServerClock, ServerConfig } from '../app.dependencies';
import { ApiException } from '../common/api-exception';
import { assertInvitationCode } from './invitation-code';
import type { AccessTokenClaims } from './principal';
import { deriveDecoySalt, generateRefreshToken, hashToken } from './secrets';
import { SessionRepository, type Session } from './session.repository';

/** Counted from the session's last refresh, so it outlasts a year between trips. */
const SESSION_LIFETIME_MS = days(400);

@Injectable()
export class AuthService {
  constructor(
    private readonly accountRepository: AccountRepository,
    private readonly sessionRepository: SessionRepository,
    private readonly jwtService: JwtService,
    private readonly config: ServerConfig,
    private readonly clock: ServerClock,
  ) {}

  /** Safe to repeat: the same credentials open another session. */
  async registerAccount({ email, invitationCode, ...keys }: RegistrationRequest): Promise<Tokens> {
    assertInvitationCode(this.config.invitationCode, invitationCode);
    const secrets = convertCredentials(keys);
    await this.accountRepository.createAccount({ id: randomUUID(), email, ...secrets });
    const account = await this.accountRepository.findAccountByEmail(email);
    if (
      account?.keyId !== secrets.keyId ||
      account.passwordHash !== secrets.passwordHash ||
      account.recoveryCodeHash !== secrets.recoveryCodeHash
    ) {
      throw new ApiException(HttpStatus.CONFLICT, 'email_taken', 'email already has an account');
    }
    return this.openSession(account);
  }

  async signIn({ email, authKey }: SignInRequest): Promise<SignInResponse> {
    const account = await this.accountRepository.findAccountByEmail(email);
    if (account?.passwordHash !== hashToken(authKey)) {
      const decoySalt = deriveDecoySalt(this.config.jwtSecret, email);
      throw createCredentialsException({ salt: account?.legacySalt ?? decoySalt });
    }
    return this.openSession(account);
  }

  /** The refresh token is not rotated: a lost response would sign the device out. */
  async refreshSession(refreshToken: string): Promise<Tokens> {
    const timeMs = this.clock.getTimeMs();
    const session = await this.sessionRepository.extendSession(
      hashToken(refreshToken),
      timeMs,
      timeMs + SESSION_LIFETIME_MS,
    );
    if (!session) {
      throw new ApiException(
        HttpStatus.UNAUTHORIZED,
        'invalid_refresh_token',
        'refreshToken is expired or revoked',
      );
    }
    return { accessToken: this.signAccessToken(session), refreshToken };
  }

  signOut(refreshToken: string): Promise<void> {
    return this.sessionRepository.deleteSession(hashToken(refreshToken));
  }

  /** Needs no limit per account, because a recovery code is too long to guess. */
  async recoverAccount({ email, authKey }: SignInRequest): Promise<SignInResponse> {
    const account = await this.accountRepository.findAccountByEmail(email);
    if (account?.recoveryCodeHash !== hashToken(authKey)) {
      throw new ApiException(
        HttpStatus.UNAUTHORIZED,
        'invalid_recovery_code',
        'email and authKey do not match an account',
      );
    }
    return this.openSession(account);
  }

  private async openSession(account: Account): Promise<SignInResponse> {
    const refreshToken = generateRefreshToken();
    const session = {
      id: randomUUID(),
      accountId: account.id,
      refreshTokenHash: hashToken(refreshToken),
      expiresAt: this.clock.getTimeMs() + SESSION_LIFETIME_MS,
    };
    if (!(await this.sessionRepository.createSession(session, account.passwordHash))) {
      throw createCredentialsException({
        salt: deriveDecoySalt(this.config.jwtSecret, account.email),
      });
    }
    const { passwordWrappedKey: password, recoveryWrappedKey: recoveryCode } = account;
    return {
      accessToken: this.signAccessToken(session),
      refreshToken,
      wrappedKeys: password && recoveryCode ? { password, recoveryCode } : null,
    };
  }

  private signAccessToken({ id, accountId }: Session): string {
    return this.jwtService.sign({ sub: accountId, sid: id } satisfies AccessTokenClaims);
  }
}

/** With the salt, a device can prove the password of an account from before encryption. */
function createCredentialsException(details: { salt: string }): ApiException {
  return new ApiException(
    HttpStatus.UNAUTHORIZED,
    'invalid_credentials',
    'email and authKey do not match an account',
    details,
  );
}
