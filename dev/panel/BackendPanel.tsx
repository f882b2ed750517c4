// PENDING(sync)
import type { ReactNode } from 'react';

export function BackendPanel(): ReactNode {
  return null;
}
