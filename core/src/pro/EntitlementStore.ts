import { STORAGE_KEYS, type KeyValueStore } from '../foundation/adapters/KeyValueStore';
import type {
  Billing,
  Entitlement,
  PurchaseProof,
  PurchaseResult,
} from '../foundation/adapters/Billing';
import { ListenerSet } from '../foundation/async/ListenerSet';
import { entitlementSchema } from './proAccess';

export interface EntitlementDependencies {
  billing: Billing;
  keyValueStore: KeyValueStore;
  /** Sends a store's proofs to the account, which then gives Pro to the user's other devices. */
  reportPurchases(proofs: PurchaseProof[]): Promise<void>;
}

/** The last entitlement that `Billing` confirmed. Only a successful answer replaces it. */
export class EntitlementStore {
  private readonly listeners = new ListenerSet();
  /** Lets a slow check detect that a purchase or a later check has superseded it. */
  private sequenceNumber = 0;

  constructor(
    private readonly dependencies: EntitlementDependencies,
    private entitlement: Entitlement | null,
  ) {}

  readonly getEntitlement = (): Entitlement | null => this.entitlement;

  /** Returns the function that unsubscribes. */
  readonly subscribeToChanges = this.listeners.addListener;

  /** Never rejects: a failed check keeps the stored entitlement. */
  async checkEntitlement(): Promise<void> {
    const sequenceNumber = ++this.sequenceNumber;
    const entitlement = await this.dependencies.billing.getEntitlement().catch(() => null);
    if (entitlement && sequenceNumber === this.sequenceNumber) {
      await this.storeEntitlement(entitlement);
    }
  }

  async purchaseProduct(productId: string): Promise<PurchaseResult['status']> {
    const result = await this.dependencies.billing.purchase(productId);
    if (result.status === 'purchased') {
      await this.storeEntitlement(result.entitlement);
    }
    return result.status;
  }

  async restorePurchases(): Promise<Entitlement> {
    const entitlement = await this.dependencies.billing.restore();
    await this.storeEntitlement(entitlement);
    return entitlement;
  }

  /** Also drops the answer of a check that is under way. */
  async clearEntitlement(): Promise<void> {
    this.publishEntitlement(null);
    await this.dependencies.keyValueStore.removeItem(STORAGE_KEYS.entitlement);
  }

  private publishEntitlement(entitlement: Entitlement | null): void {
    this.sequenceNumber++;
    this.entitlement = entitlement;
    this.listeners.emitEvent();
  }

  /** A failed write or report must not fail a paid purchase; the next check repeats both. */
  private async storeEntitlement(entitlement: Entitlement): Promise<void> {
    const { billing, keyValueStore } = this.dependencies;
    this.publishEntitlement(entitlement);
    if (billing.hasStore) {
      billing
        .listProofs()
        .then(proofs => this.dependencies.reportPurchases(proofs))
        .catch(() => undefined);
    }
    await keyValueStore
      .setItem(STORAGE_KEYS.entitlement, JSON.stringify(entitlement))
      .catch(() => undefined);
  }
}

export async function openEntitlementStore(
  dependencies: EntitlementDependencies,
): Promise<EntitlementStore> {
  const storedText = await dependencies.keyValueStore.getItem(STORAGE_KEYS.entitlement);
  return new EntitlementStore(dependencies, parseStoredEntitlement(storedText));
}

/** The value is a cache of the store's answer, so a damaged one must not stop the app starting. */
function parseStoredEntitlement(text: string | null): Entitlement | null {
  try {
    return text === null ? null : entitlementSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
