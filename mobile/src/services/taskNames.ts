export const TASK_NAMES = [
  'incomingFiles',
  'notificationLinks',
  'sync',
  'entitlement',
  'rates',
  'reminders',
  'widgets',
  'mapCapture',
  'recognition',
  'cleanup',
] as const;

export type TaskName = (typeof TASK_NAMES)[number];
