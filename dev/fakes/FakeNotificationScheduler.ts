import type {
  LocalNotification,
  NotificationGroup,
  NotificationPermission,
  NotificationScheduler,
} from '@stopfolio/core/foundation/adapters/NotificationScheduler';
import { ListenerSet } from '@stopfolio/core/foundation/async/ListenerSet';

export class FakeNotificationScheduler implements NotificationScheduler {
  readonly schedules = new Map<NotificationGroup, LocalNotification[]>();
  readonly pressListeners = new ListenerSet<string>();

  constructor(
    public permission: NotificationPermission = 'granted',
    private readonly promptResult: NotificationPermission = 'granted',
  ) {}

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptResult;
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
    return this.pressListeners.addListener(listener);
  }
}
