// PENDING(maps)
import type { ReactNode } from 'react';

export function MapCaptureTask(): ReactNode {
  return null;
}
