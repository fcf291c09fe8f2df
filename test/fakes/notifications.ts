import type {
  LocalNotification,
  NotificationGroup,
  NotificationPermission,
  Notifications,
} from '@/services/device/notifications';

/** The system's notification centre, which outlives a run of the app. */
export class FakeNotifications implements Notifications {
  permission: NotificationPermission = 'granted';
  /** The permission after a request. Android leaves it `undetermined` after a first refusal. */
  permissionAfterRequest: NotificationPermission = 'granted';
  requestCount = 0;
  pending: LocalNotification[] = [];
  private tapListener: ((id: string) => void) | null = null;
  private unreportedTapId: string | null = null;

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.requestCount += 1;
    if (this.permission === 'undetermined') this.permission = this.permissionAfterRequest;
  }

  async replaceGroup({ idPrefix, notifications }: NotificationGroup) {
    this.pending = [...this.pending.filter(({ id }) => !id.startsWith(idPrefix)), ...notifications];
  }

  async removeAll() {
    this.pending = [];
    this.unreportedTapId = null;
  }

  subscribeToTaps(listener: (id: string) => void) {
    this.tapListener = listener;
    if (this.unreportedTapId !== null) listener(this.unreportedTapId);
    this.unreportedTapId = null;
    return () => {
      this.tapListener = null;
    };
  }

  /** While the app is closed, the tap is reported at its next launch. */
  tapNotification(id: string): void {
    if (this.tapListener) this.tapListener(id);
    else this.unreportedTapId = id;
  }
}
