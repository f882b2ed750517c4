import type { z } from 'zod';
import type { SecretStore } from '../foundation/adapters/KeyValueStore';

/** Resolves to null when the item is absent or unreadable, which must never fail a start. */
export function readSecret<Value>(
  secretStore: SecretStore,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  return secretStore
    .getItem(key)
    .then(text => schema.parse(JSON.parse(text ?? '')))
    .catch(() => null);
}
