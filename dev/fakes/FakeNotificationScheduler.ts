import type {
  LocalNotification,
  NotificationGroup,
  NotificationPermission,
  NotificationScheduler,
} from '@stopfolio/core/foundation/adapters/NotificationScheduler';

export class FakeNotificationScheduler implements NotificationScheduler {
  readonly schedules = new Map<NotificationGroup, LocalNotification[]>();
  readonly pressListeners = new Set<(path: string) => void>();

  constructor(
    public permission: NotificationPermission = 'granted',
    private readonly userAnswer: NotificationPermission = 'granted',
  ) {}

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') {
      this.permission = this.userAnswer;
    }
    return this.permission;
  }

  async replaceNotifications(
    group: NotificationGroup,
    notifications: LocalNotification[],
  ): Promise<void> {
    this.schedules.set(group, this.permission === 'granted' ? notifications : []);
  }

  async cancelAllNotifications(): Promise<void> {
    this.schedules.clear();
  }

  subscribeToPresses(listener: (path: string) => void): () => void {
    this.pressListeners.add(listener);
    return () => this.pressListeners.delete(listener);
  }
}
