// PENDING(sync)
import type { ReactNode } from 'react';

export function SyncTask(): ReactNode {
  return null;
}
