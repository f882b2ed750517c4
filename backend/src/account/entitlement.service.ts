import { Injectable } from '@nestjs/common';
import type { Entitlement } from '@stopfolio/core/foundation/adapters/Billing';
import { OPEN_ENDED_LIFETIME_MS } from '@stopfolio/core/pro/reportedEntitlement';
import { ServerClock } from '../app.dependencies';
import type { Principal } from '../auth/principal';
import { AccountRepository, OPERATOR_SOURCE, type EntitlementRow } from './account.repository';

/** Keeps one report per device, so a tablet on another store cannot cancel the phone's purchase. */
@Injectable()
export class EntitlementService {
  constructor(
    private readonly repository: AccountRepository,
    private readonly clock: ServerClock,
  ) {}

  reportEntitlement({ accountId, sessionId }: Principal, report: Entitlement): Promise<void> {
    return this.repository.saveEntitlement({
      accountId,
      source: sessionId,
      pro: report.pro,
      expiresAt: report.expiresAt === null ? null : Date.parse(report.expiresAt),
      checkedAt: Math.min(Date.parse(report.checkedAt), this.clock.getTimeMs()),
    });
  }

  async getEntitlement(accountId: string): Promise<Entitlement> {
    const timeMs = this.clock.getTimeMs();
    const [best] = (await this.repository.listEntitlements(accountId))
      // An operator's grant needs no phone to confirm it.
      .map(row => (row.source === OPERATOR_SOURCE ? { ...row, checkedAt: timeMs } : row))
      .sort((left, right) => getExpiryTimeMs(right) - getExpiryTimeMs(left));
    return {
      pro: best !== undefined && getExpiryTimeMs(best) > timeMs,
      expiresAt: best?.expiresAt == null ? null : new Date(best.expiresAt).toISOString(),
      checkedAt: new Date(best?.checkedAt ?? timeMs).toISOString(),
    };
  }
}

function getExpiryTimeMs({ pro, expiresAt, checkedAt }: EntitlementRow): number {
  return pro ? (expiresAt ?? checkedAt + OPEN_ENDED_LIFETIME_MS) : 0;
}
