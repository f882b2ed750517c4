import { HttpStatus, Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { days } from '@nestjs/throttler';
import type {
  Credentials,
  Recovery,
  Registration,
  Tokens,
  TokensWithRecoveryCode,
} from '@stopfolio/core/account/accountSchemas';
import { randomUUID } from 'node:crypto';
import { AccountRepository, type Account } from '../account/account.repository';
import { ServerClock, ServerConfig } from '../app.dependencies';
import { ApiException } from '../common/api-exception';
import { assertInvitationCode } from './invitation-code';
import type { AccessTokenClaims } from './principal';
import {
  generateRecoveryCode,
  generateRefreshToken,
  hashPassword,
  hashRecoveryCode,
  hashToken,
  verifyPassword,
} from './secrets';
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

  async registerAccount({
    email,
    password,
    invitationCode,
  }: Registration): Promise<TokensWithRecoveryCode> {
    assertInvitationCode(this.config.invitationCode, invitationCode);
    const recoveryCode = generateRecoveryCode();
    const account = {
      id: randomUUID(),
      email,
      passwordHash: await hashPassword(password, this.config.passwordHashCost),
      recoveryCodeHash: hashRecoveryCode(recoveryCode),
    };
    if (!(await this.accountRepository.createAccount(account))) {
      throw new ApiException(HttpStatus.CONFLICT, 'email_taken', 'email already has an account');
    }
    return { ...(await this.openSession(account)), recoveryCode };
  }

  async signIn({ email, password }: Credentials): Promise<Tokens> {
    const account = await this.accountRepository.findAccountByEmail(email);
    if (!account) {
      // An unknown address takes as long to refuse as a wrong password.
      await hashPassword(password, this.config.passwordHashCost);
    }
    if (!account || !(await verifyPassword(password, account.passwordHash))) {
      throw createCredentialsException();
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
  async recoverAccount(recovery: Recovery): Promise<TokensWithRecoveryCode> {
    const recoveryCode = generateRecoveryCode();
    const secrets = {
      passwordHash: await hashPassword(recovery.newPassword, this.config.passwordHashCost),
      recoveryCodeHash: hashRecoveryCode(recoveryCode),
    };
    const account = await this.accountRepository.findAccountByEmail(recovery.email);
    if (
      account?.recoveryCodeHash !== hashRecoveryCode(recovery.recoveryCode) ||
      !(await this.accountRepository.replaceSecrets(account, secrets))
    ) {
      throw new ApiException(
        HttpStatus.UNAUTHORIZED,
        'invalid_recovery_code',
        'email and recoveryCode do not match an account',
      );
    }
    return { ...(await this.openSession({ ...account, ...secrets })), recoveryCode };
  }

  private async openSession(account: Account): Promise<Tokens> {
    const refreshToken = generateRefreshToken();
    const session = {
      id: randomUUID(),
      accountId: account.id,
      refreshTokenHash: hashToken(refreshToken),
      expiresAt: this.clock.getTimeMs() + SESSION_LIFETIME_MS,
    };
    if (!(await this.sessionRepository.createSession(session, account.passwordHash))) {
      throw createCredentialsException();
    }
    return { accessToken: this.signAccessToken(session), refreshToken };
  }

  private signAccessToken({ id, accountId }: Session): string {
    return this.jwtService.sign({ sub: accountId, sid: id } satisfies AccessTokenClaims);
  }
}

function createCredentialsException(): ApiException {
  return new ApiException(
    HttpStatus.UNAUTHORIZED,
    'invalid_credentials',
    'email and password do not match an account',
  );
}
