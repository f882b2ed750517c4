import { HttpStatus, Injectable } from '@nestjs/common';
import type { PasswordChange } from '@stopfolio/core/account/accountSchemas';
import { ServerConfig } from '../app.dependencies';
import type { Principal } from '../auth/principal';
import {
  generateRecoveryCode,
  hashPassword,
  hashRecoveryCode,
  verifyPassword,
} from '../auth/secrets';
import { ApiException } from '../common/api-exception';
import { AccountDeletionService } from './account-deletion.service';
import { AccountRepository, type Account } from './account.repository';

@Injectable()
export class AccountService {
  constructor(
    private readonly accountRepository: AccountRepository,
    private readonly deletionService: AccountDeletionService,
    private readonly config: ServerConfig,
  ) {}

  async changePassword({ accountId, sessionId }: Principal, change: PasswordChange): Promise<void> {
    const account = await this.confirmPassword(accountId, change.password);
    const passwordHash = await hashPassword(change.newPassword, this.config.passwordHashCost);
    if (!(await this.accountRepository.replaceSecrets(account, { passwordHash }, sessionId))) {
      throw createWrongPasswordException();
    }
  }

  async replaceRecoveryCode(accountId: string, password: string): Promise<string> {
    const account = await this.confirmPassword(accountId, password);
    const recoveryCode = generateRecoveryCode();
    const recoveryCodeHash = hashRecoveryCode(recoveryCode);
    if (!(await this.accountRepository.replaceSecrets(account, { recoveryCodeHash }))) {
      throw createWrongPasswordException();
    }
    return recoveryCode;
  }

  async deleteAccount(accountId: string, password: string): Promise<void> {
    await this.confirmPassword(accountId, password);
    await this.deletionService.deleteAccount(accountId);
  }

  private async confirmPassword(accountId: string, password: string): Promise<Account> {
    const account = await this.accountRepository.findAccount(accountId);
    if (!account || !(await verifyPassword(password, account.passwordHash))) {
      throw createWrongPasswordException();
    }
    return account;
  }
}

/** Not a 401, which would make the client ask for a new sign-in. */
function createWrongPasswordException(): ApiException {
  return new ApiException(
    HttpStatus.FORBIDDEN,
    'wrong_password',
    "password is not the account's current password",
  );
}
