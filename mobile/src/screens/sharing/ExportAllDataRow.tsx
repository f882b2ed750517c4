// PENDING(sharing)
import type { ReactNode } from 'react';

export function ExportAllDataRow(): ReactNode {
  return null;
}
