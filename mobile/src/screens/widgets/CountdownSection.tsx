// PENDING(native)
import type { ReactNode } from 'react';

export function CountdownSection(): ReactNode {
  return null;
}
