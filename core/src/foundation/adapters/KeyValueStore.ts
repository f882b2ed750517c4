/** Small values outside the database: AsyncStorage on phones, localStorage in a browser. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  clearItems(): Promise<void>;
}

/** Holds tokens and the account key: the Keychain or Keystore on phones. */
export type SecretStore = KeyValueStore;

export const STORAGE_KEYS = {
  settings: 'stopfolio.settings',
  entitlement: 'stopfolio.entitlement',
  syncCursor: 'stopfolio.syncCursor',
  session: 'stopfolio.session',
  pendingKeys: 'stopfolio.pendingKeys',
  endedSessions: 'stopfolio.endedSessions',
} as const;
