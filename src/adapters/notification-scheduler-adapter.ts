import type * as ExpoNotifications from 'expo-notifications';

import { getString } from '../i18n/get-string';
import type { NotificationRequest, NotificationScheduler } from '../ports/notification-scheduler';
import type { PermissionState } from '../ports/permission';
import type { Clock, PhonePlatform } from '../ports/system';

export type NotificationLibrary = Pick<
  typeof ExpoNotifications,
  | 'AndroidImportance'
  | 'SchedulableTriggerInputTypes'
  | 'addNotificationResponseReceivedListener'
  | 'cancelScheduledNotificationAsync'
  | 'clearLastNotificationResponse'
  | 'dismissNotificationAsync'
  | 'getAllScheduledNotificationsAsync'
  | 'getExactAlarmPermissionsAsync'
  | 'getLastNotificationResponse'
  | 'getPermissionsAsync'
  | 'requestPermissionsAsync'
  | 'scheduleNotificationAsync'
  | 'setNotificationChannelAsync'
>;

/** Holds `triggerTime` because iOS reads a date trigger back as an interval without its origin. */
type NotificationData = Pick<NotificationRequest, 'draftId' | 'triggerTime'>;

const CHANNEL_ID = 'reminders';
/** iOS truncates a trigger to seconds and throws when it has passed; Android drops such a request silently. */
const MIN_LEAD_MILLISECONDS = 3000;

function convertToRequest({ identifier, content }: ExpoNotifications.NotificationRequest): NotificationRequest {
  const { draftId, triggerTime } = content.data as NotificationData;
  return { identifier, draftId, triggerTime, title: content.title ?? '', body: content.body ?? '' };
}

export function createNotificationSchedulerAdapter(
  library: NotificationLibrary,
  platform: PhonePlatform,
  clock: Clock,
): NotificationScheduler {
  let hasPrompted = false;
  let lastTapKey: string | null = null;

  /** Idempotent: Android keeps the importance that the user has chosen for an existing channel. */
  async function createChannel(): Promise<ExpoNotifications.NotificationChannel | null> {
    if (platform !== 'android') return null;
    return library.setNotificationChannelAsync(CHANNEL_ID, {
      name: getString('device.reminderChannelName'),
      importance: library.AndroidImportance.HIGH,
    });
  }

  async function getPermission(): Promise<PermissionState> {
    const response = await library.getPermissionsAsync();
    const status: PermissionState = response.status;
    // Android 13 and later reports `denied` before the first prompt, and `canAskAgain` after one refusal.
    if (status !== 'granted')
      return !response.granted && response.canAskAgain && !hasPrompted ? 'undetermined' : 'denied';
    return (await createChannel())?.importance === library.AndroidImportance.NONE ? 'denied' : 'granted';
  }

  return {
    getPermission,
    async requestPermission() {
      await createChannel();
      await library.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true }, android: {} });
      hasPrompted = true;
      return getPermission();
    },
    canScheduleExactly: async () => (await library.getExactAlarmPermissionsAsync()).granted,
    async scheduleNotification({ identifier, draftId, title, body, triggerTime }) {
      if (triggerTime <= clock.getCurrentTime())
        throw new RangeError(`triggerTime ${triggerTime} is not in the future`);
      await createChannel();
      const date = Math.max(Date.parse(triggerTime), Date.parse(clock.getCurrentTime()) + MIN_LEAD_MILLISECONDS);
      const data: NotificationData = { draftId, triggerTime };
      return library.scheduleNotificationAsync({
        identifier,
        content: { title, body, data, sound: true },
        trigger: { type: library.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
      });
    },
    async cancelNotification(identifier) {
      await library.cancelScheduledNotificationAsync(identifier);
      await library.dismissNotificationAsync(identifier);
    },
    listPendingNotifications: async () => (await library.getAllScheduledNotificationsAsync()).map(convertToRequest),
    subscribeToTaps(listener) {
      // The tap that launches the app can arrive both as the last response and as an event.
      function handleResponse({ notification }: ExpoNotifications.NotificationResponse): void {
        const tapKey = `${notification.request.identifier}@${notification.date}`;
        library.clearLastNotificationResponse();
        if (tapKey === lastTapKey) return;
        lastTapKey = tapKey;
        listener(convertToRequest(notification.request).draftId);
      }

      const subscription = library.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = library.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
