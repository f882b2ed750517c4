// PENDING(native)
import type { ReactNode } from 'react';

export interface ShortcutScreenProps {
  shortcut: string;
}

export function ShortcutScreen(_props: ShortcutScreenProps): ReactNode {
  return null;
}
