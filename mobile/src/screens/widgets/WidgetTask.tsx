// PENDING(native)
import type { ReactNode } from 'react';

export function WidgetTask(): ReactNode {
  return null;
}
