// PENDING(media)
import type { ReactNode } from 'react';

export function IncomingFileTask(): ReactNode {
  return null;
}
