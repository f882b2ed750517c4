// PENDING(media)
import type { ReactNode } from 'react';

export function NotificationSection(): ReactNode {
  return null;
}
