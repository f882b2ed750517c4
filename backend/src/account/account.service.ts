import { HttpStatus, Injectable } from '@nestjs/common';
import type { KeyChange } from '@stopfolio/core/account/accountProtocol';
import {
  createInvalidTokenException,
  createKeyMismatchException,
  type Principal,
} from '../auth/principal';
import { hashToken } from '../auth/secrets';
import { ApiException } from '../common/api-exception';
import { AccountDeletionService } from './account-deletion.service';
import { AccountRepository } from './account.repository';
import { convertCredentials } from './convert-credentials';

@Injectable()
export class AccountService {
  constructor(
    private readonly accountRepository: AccountRepository,
    private readonly deletionService: AccountDeletionService,
  ) {}

  /** Safe to repeat. The first call for an account from before encryption sets its key. */
  async replaceKeys(principal: Principal, change: KeyChange): Promise<void> {
    const account = await this.accountRepository.findAccount(principal.accountId);
    if (!account) {
      throw createInvalidTokenException();
    }
    const secrets = convertCredentials(change, account);
    const isUpgrade = account.keyId === null;
    if (
      isUpgrade
        ? !change.passwordCredential || !change.recoveryCredential
        : account.keyId !== secrets.keyId
    ) {
      throw createKeyMismatchException();
    }
    const proofHash = hashToken(change.authKey);
    const isPasswordKept = secrets.passwordHash === account.passwordHash;
    if (proofHash !== account.passwordHash && proofHash !== account.recoveryCodeHash) {
      const isRetry =
        change.passwordCredential &&
        isPasswordKept &&
        secrets.recoveryCodeHash === account.recoveryCodeHash;
      if (isRetry) {
        return;
      }
      throw createWrongPasswordException();
    }
    const keepsSessions =
      proofHash === account.passwordHash && (isUpgrade || !change.passwordCredential);
    const keptSessionId = keepsSessions ? undefined : principal.sessionId;
    if (!(await this.accountRepository.replaceSecrets(account, secrets, keptSessionId))) {
      await this.replaceKeys(principal, change);
    }
  }

  async deleteAccount(accountId: string, authKey: string): Promise<void> {
    const account = await this.accountRepository.findAccount(accountId);
    if (account?.passwordHash !== hashToken(authKey)) {
      throw createWrongPasswordException();
    }
    await this.deletionService.deleteAccount(accountId);
  }
}

/** Not a 401, which would make the client ask for a new sign-in. */
function createWrongPasswordException(): ApiException {
  return new ApiException(
    HttpStatus.FORBIDDEN,
    'wrong_password',
    "authKey is not that of the account's current password",
  );
}
