import { createFakePermissionGate, createPermissionGateState, type PermissionGateState } from './fake-permission-gate';
import { createListenerSet } from './listener-set';
import type { Instant } from '../../src/domain/time';
import type { NotificationRequest, NotificationScheduler } from '../../src/ports/notification-scheduler';
import type { PhonePlatform } from '../../src/ports/system';

export const MAX_PENDING_NOTIFICATIONS: Record<PhonePlatform, number> = { ios: 64, android: 500 };

export interface NotificationSchedulerState extends PermissionGateState {
  /** Past `MAX_PENDING_NOTIFICATIONS`, iOS drops a request silently and Android rejects. */
  platform: PhonePlatform;
  canScheduleExactly: boolean;
  pending: NotificationRequest[];
  delivered: NotificationRequest[];
  /** The draft id of a tap that preceded the first listener. */
  launchDraftId: string | null;
}

export interface FakeNotificationScheduler extends NotificationScheduler {
  state: NotificationSchedulerState;
  /** Removes each due request from `pending`. With permission, adds it to `delivered`. */
  deliverDueNotifications: () => void;
  /** Taps a pending or delivered notification. Without a listener, the tap launches the app. */
  tapNotification: (identifier: string) => void;
}

export function createNotificationSchedulerState(
  overrides: Partial<NotificationSchedulerState> = {},
): NotificationSchedulerState {
  return {
    ...createPermissionGateState(),
    platform: 'ios',
    canScheduleExactly: true,
    pending: [],
    delivered: [],
    launchDraftId: null,
    ...overrides,
  };
}

function excludeRequest(requests: NotificationRequest[], identifier: string): NotificationRequest[] {
  return requests.filter((request) => request.identifier !== identifier);
}

export function createFakeNotificationScheduler(
  state = createNotificationSchedulerState(),
  getCurrentTime = (): Instant => new Date().toISOString(),
): FakeNotificationScheduler {
  const tapListeners = createListenerSet<string>();
  return {
    ...createFakePermissionGate(state),
    state,
    canScheduleExactly: async () => state.canScheduleExactly,
    async scheduleNotification(request) {
      if (request.triggerTime <= getCurrentTime()) {
        throw new RangeError(`triggerTime ${request.triggerTime} is not in the future`);
      }
      const otherRequests = excludeRequest(state.pending, request.identifier);
      const maxCount = MAX_PENDING_NOTIFICATIONS[state.platform];
      if (state.platform === 'android' && otherRequests.length >= maxCount) {
        throw new Error(`Maximum limit of concurrent alarms ${maxCount} reached`);
      }
      state.pending = [...otherRequests, { ...request }].slice(-maxCount);
      return request.identifier;
    },
    async cancelNotification(identifier) {
      state.pending = excludeRequest(state.pending, identifier);
      state.delivered = excludeRequest(state.delivered, identifier);
    },
    listPendingNotifications: async () => state.pending.map((request) => ({ ...request })),
    subscribeToTaps(listener) {
      const { launchDraftId } = state;
      state.launchDraftId = null;
      if (launchDraftId !== null) listener(launchDraftId);
      return tapListeners.addListener(listener);
    },
    deliverDueNotifications() {
      const currentTime = getCurrentTime();
      const dueRequests = state.pending.filter(({ triggerTime }) => triggerTime <= currentTime);
      if (dueRequests.length === 0) return;
      state.pending = state.pending.filter(({ triggerTime }) => triggerTime > currentTime);
      if (state.permission === 'granted') state.delivered.push(...dueRequests);
    },
    tapNotification(identifier) {
      const request = [...state.delivered, ...state.pending].find((candidate) => candidate.identifier === identifier);
      if (!request) throw new Error(`Notification ${identifier} is neither pending nor delivered`);
      state.delivered = excludeRequest(state.delivered, identifier);
      if (tapListeners.hasListeners()) tapListeners.callListeners(request.draftId);
      else state.launchDraftId = request.draftId;
    },
  };
}
