export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type NotificationGroup = 'documentExpiry' | 'cancellation' | 'countdown';

/** Visible on a locked screen: never put a document number, confirmation or medical detail in it. */
export interface LocalNotification {
  /** Unique within its group. */
  id: string;
  title: string;
  body: string;
  /** An instant that is not in the future shows the notification at once. */
  triggerAtMs: number;
  /** The app path that a press opens, such as `/documents/<id>`. */
  path: string;
  /** Android removes the notification at this instant. */
  expiresAtMs?: number;
  /** Android shows a chronometer that counts down to this instant. */
  countsDownToMs?: number;
}

export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /**
   * Makes `notifications` the group's whole schedule; other groups are untouched. The system limits
   * pending notifications, so only the nearest are scheduled: call it again on each foreground.
   */
  replaceNotifications(group: NotificationGroup, notifications: LocalNotification[]): Promise<void>;
  /** Removes pending and displayed notifications of every group. */
  cancelAllNotifications(): Promise<void>;
  /** Also reports the press that started the app. Returns the function that unsubscribes. */
  subscribeToPresses(listener: (path: string) => void): () => void;
}
