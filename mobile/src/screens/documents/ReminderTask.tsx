// PENDING(media)
import type { ReactNode } from 'react';

export function ReminderTask(): ReactNode {
  return null;
}
