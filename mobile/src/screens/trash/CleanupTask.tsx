// PENDING(lead)
import type { ReactNode } from 'react';

export function CleanupTask(): ReactNode {
  return null;
}
