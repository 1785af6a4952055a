import type { PermissionGate } from './permission';
import type { Unsubscribe } from './system';
import type { Instant } from '../domain/time';

export interface NotificationRequest {
  /** Scheduling an identifier again replaces the pending request. */
  identifier: string;
  draftId: string;
  title: string;
  body: string;
  triggerTime: Instant;
}

export interface NotificationScheduler extends PermissionGate {
  /** Resolves to `false` when the OS may deliver a notification late. */
  canScheduleExactly: () => Promise<boolean>;
  /** Resolves to `request.identifier`. Rejects unless `request.triggerTime` is in the future. */
  scheduleNotification: (request: NotificationRequest) => Promise<string>;
  /** Also dismisses a delivered notification. Resolves when `identifier` is unknown. */
  cancelNotification: (identifier: string) => Promise<void>;
  listPendingNotifications: () => Promise<NotificationRequest[]>;
  /** Calls `listener` once for each tapped notification, including the one that launched the app. */
  subscribeToTaps: (listener: (draftId: string) => void) => Unsubscribe;
}
