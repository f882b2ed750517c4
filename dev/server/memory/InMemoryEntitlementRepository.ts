import type { Principal } from '@stopfolio/backend/src/auth/principal';
import type {
  EntitlementRepository,
  Purchase,
} from '@stopfolio/backend/src/pro/entitlement.repository';
import type { InMemoryTables } from './InMemoryTables';

export class InMemoryEntitlementRepository implements EntitlementRepository {
  constructor(private readonly tables: InMemoryTables) {}

  async listExpiries(accountId: string): Promise<(number | null)[]> {
    const entry = this.tables.get(accountId);
    return [entry?.grant, ...(entry?.purchases.values() ?? [])].flatMap(row =>
      row ? [row.expiresAt] : [],
    );
  }

  async saveGrant(accountId: string, expiresAt: number | null): Promise<void> {
    Object.assign(this.tables.get(accountId) ?? {}, { grant: { expiresAt } });
  }

  async revokeEntitlements(accountId: string, timeMs: number): Promise<void> {
    const entry = this.tables.get(accountId);
    delete entry?.grant;
    entry?.purchases.forEach(row =>
      Object.assign(row, { revokedAt: timeMs, expiresAt: Math.min(row.expiresAt, timeMs) }),
    );
  }

  async claimPurchase(
    { accountId, sessionId }: Principal,
    purchase: Purchase,
    timeMs: number,
  ): Promise<boolean> {
    const holder = [...this.tables.values()].find(entry => entry.purchases.has(purchase.id));
    const { expiresAt = 0, revokedAt = 0 } = holder?.purchases.get(purchase.id) ?? {};
    if (revokedAt >= purchase.paidAt || (holder?.account.id !== accountId && expiresAt > timeMs)) {
      return false;
    }
    holder?.purchases.delete(purchase.id);
    const row = { sessionId, revokedAt, expiresAt: Math.max(expiresAt, purchase.expiresAt) };
    this.tables.get(accountId)?.purchases.set(purchase.id, row);
    return true;
  }

  async endPurchases(
    { accountId, sessionId }: Principal,
    keptIds: string[],
    timeMs: number,
  ): Promise<void> {
    this.tables.get(accountId)?.purchases.forEach((row, id) => {
      if (row.sessionId === sessionId && !keptIds.includes(id)) {
        row.expiresAt = Math.min(row.expiresAt, timeMs);
      }
    });
  }
}
