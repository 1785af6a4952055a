import type {
  DateTriggerInput,
  NotificationChannel,
  NotificationPermissionsStatus,
  NotificationRequest,
  NotificationResponse,
} from 'expo-notifications';

import { createCodedError, createPermissionResponse, serializeValue } from './native-responses';
import type { NotificationLibrary } from '../../src/adapters/notification-scheduler-adapter';
import type { Clock, PhonePlatform } from '../../src/ports/system';
import { MAX_PENDING_NOTIFICATIONS } from '../fakes/fake-notification-scheduler';
import {
  createFakePermissionGate,
  createPermissionGateState,
  type PermissionGateState,
} from '../fakes/fake-permission-gate';
import { createListenerSet } from '../fakes/listener-set';

interface ScheduledNotification {
  request: NotificationRequest;
  /** In milliseconds since the epoch. */
  deliveryTime: number;
  channelId: string;
}

interface NotificationModelState extends PermissionGateState {
  canScheduleExactly: boolean;
  channels: Record<string, NotificationChannel>;
  pending: ScheduledNotification[];
  delivered: ScheduledNotification[];
}

interface NotificationModel {
  library: NotificationLibrary;
  state: NotificationModelState;
  deliverDueNotifications: () => void;
  /** Taps a delivered notification. Without a listener, the tap launches the app. */
  tapNotification: (identifier: string) => void;
}

const ENUMS = {
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
} as Pick<NotificationLibrary, 'AndroidImportance' | 'SchedulableTriggerInputTypes'>;

function excludeNotification(notifications: ScheduledNotification[], identifier: string): ScheduledNotification[] {
  return notifications.filter(({ request }) => request.identifier !== identifier);
}

/** A model of expo-notifications on iOS or on Android 13 and later. */
export function createNotificationModel(platform: PhonePlatform, clock: Clock): NotificationModel {
  const state: NotificationModelState = {
    ...createPermissionGateState(),
    canScheduleExactly: true,
    channels: {},
    pending: [],
    delivered: [],
  };
  const responseListeners = createListenerSet<NotificationResponse>();
  let lastResponse: NotificationResponse | null = null;
  const getCurrentTimestamp = (): number => Date.parse(clock.getCurrentTime());

  /** Follows NotificationPermissionsModule.kt: the status is `denied` whenever notifications are not enabled. */
  async function getPermissionsAsync(): Promise<NotificationPermissionsStatus> {
    const response = createPermissionResponse(state.permission);
    if (platform === 'ios' || response.granted) return response;
    return { ...createPermissionResponse('denied'), canAskAgain: response.canAskAgain || state.promptCount === 1 };
  }

  /** Follows TriggerRecords.swift and ExpoSchedulingDelegate.kt. */
  function addPendingNotification(notification: ScheduledNotification): void {
    const otherNotifications = excludeNotification(state.pending, notification.request.identifier);
    const maxCount = MAX_PENDING_NOTIFICATIONS[platform];
    const hasPassed = notification.deliveryTime <= getCurrentTimestamp();
    if (platform === 'ios' ? hasPassed : otherNotifications.length >= maxCount) {
      throw createCodedError('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
    }
    state.pending = hasPassed ? otherNotifications : [...otherNotifications, notification].slice(-maxCount);
  }

  const library: NotificationLibrary = {
    ...ENUMS,
    getPermissionsAsync,
    async requestPermissionsAsync() {
      await createFakePermissionGate(state).requestPermission();
      return getPermissionsAsync();
    },
    getExactAlarmPermissionsAsync: async () =>
      createPermissionResponse(platform === 'ios' || state.canScheduleExactly ? 'granted' : 'denied'),
    async setNotificationChannelAsync(id, channel) {
      if (platform === 'ios') return null;
      state.channels[id] ??= { ...channel, id } as NotificationChannel;
      return serializeValue(state.channels[id]);
    },
    async scheduleNotificationAsync({ identifier = 'generated-id', content, trigger }) {
      const { type, date, channelId = '' } = trigger as DateTriggerInput;
      const timestamp = new Date(date).getTime();
      const deliveryTime = platform === 'ios' ? timestamp - (timestamp % 1000) : timestamp;
      const storedTrigger =
        platform === 'ios'
          ? { type: 'timeInterval', seconds: (deliveryTime - getCurrentTimestamp()) / 1000 }
          : { type: 'date', value: timestamp };
      const notification = {
        request: serializeValue({ identifier, content, trigger: storedTrigger }) as NotificationRequest,
        deliveryTime,
        channelId: channelId in state.channels ? channelId : 'fallback',
      };
      // A trigger without a type fires immediately.
      if (type === ENUMS.SchedulableTriggerInputTypes.DATE) addPendingNotification(notification);
      else state.delivered.push(notification);
      return identifier;
    },
    async cancelScheduledNotificationAsync(identifier) {
      state.pending = excludeNotification(state.pending, identifier);
    },
    async dismissNotificationAsync(identifier) {
      state.delivered = excludeNotification(state.delivered, identifier);
    },
    getAllScheduledNotificationsAsync: async () => serializeValue(state.pending.map(({ request }) => request)),
    addNotificationResponseReceivedListener(listener) {
      // The native module also emits a launch tap once a listener exists.
      const launchResponse = lastResponse;
      if (launchResponse) queueMicrotask(() => responseListeners.callListeners(launchResponse));
      return { remove: responseListeners.addListener(listener) };
    },
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse() {
      lastResponse = null;
    },
  };

  return {
    library,
    state,
    deliverDueNotifications() {
      const dueNotifications = state.pending.filter(({ deliveryTime }) => deliveryTime <= getCurrentTimestamp());
      state.pending = state.pending.filter((notification) => !dueNotifications.includes(notification));
      if (state.permission === 'granted') state.delivered.push(...dueNotifications);
    },
    tapNotification(identifier) {
      const notification = state.delivered.find(({ request }) => request.identifier === identifier);
      if (!notification) throw new Error(`Notification ${identifier} has not been delivered`);
      state.delivered = excludeNotification(state.delivered, identifier);
      lastResponse = {
        actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
        notification: { request: notification.request, date: notification.deliveryTime },
      };
      responseListeners.callListeners(lastResponse);
    },
  };
}
