import { definePermissionGateTests } from './permission-gate-contract';
import { createNotificationSchedulerAdapter } from '../../src/adapters/notification-scheduler-adapter';
import type { NotificationRequest } from '../../src/ports/notification-scheduler';
import type { PhonePlatform } from '../../src/ports/system';
import { createFakeClock } from '../fakes/fake-clock';
import {
  createFakeNotificationScheduler,
  createNotificationSchedulerState,
} from '../fakes/fake-notification-scheduler';
import { createNotificationModel } from '../library-models/notification-model';

const REQUEST: NotificationRequest = {
  identifier: 'reminder-1',
  draftId: 'draft-1',
  title: 'Dentist 🦷',
  body: 'Today at 3:00 PM',
  triggerTime: '2027-03-04T19:45:00.000Z',
};

function createFakeSubject() {
  const clock = createFakeClock();
  const state = createNotificationSchedulerState({ permission: 'granted' });
  const scheduler = createFakeNotificationScheduler(state, clock.getCurrentTime);
  return { scheduler, clock, device: scheduler };
}

function createAdapterSubject(platform: PhonePlatform) {
  const clock = createFakeClock();
  const device = createNotificationModel(platform, clock);
  device.state.permission = 'granted';
  return { scheduler: createNotificationSchedulerAdapter(device.library, platform, clock), clock, device };
}

describe.each([
  { name: 'fake', createSubject: createFakeSubject },
  { name: 'iOS adapter', createSubject: () => createAdapterSubject('ios') },
  { name: 'Android adapter', createSubject: () => createAdapterSubject('android') },
])('NotificationScheduler contract: $name', ({ createSubject }) => {
  let { scheduler, clock, device } = createSubject();
  beforeEach(() => void ({ scheduler, clock, device } = createSubject()));

  async function deliverNotification(request: NotificationRequest) {
    await scheduler.scheduleNotification(request);
    clock.state.currentTime = request.triggerTime;
    device.deliverDueNotifications();
  }

  definePermissionGateTests(() => ({ gate: scheduler, state: device.state }));

  test('a scheduled request is listed unchanged and is delivered at triggerTime', async () => {
    expect(await scheduler.scheduleNotification(REQUEST)).toBe(REQUEST.identifier);
    clock.state.currentTime = '2027-03-04T19:44:59.000Z';
    device.deliverDueNotifications();
    expect(await scheduler.listPendingNotifications()).toEqual([REQUEST]);
    expect(device.state.delivered).toHaveLength(0);
    clock.advanceTime(1000);
    device.deliverDueNotifications();
    expect(await scheduler.listPendingNotifications()).toEqual([]);
    expect(device.state.delivered).toHaveLength(1);
  });

  test('scheduling an identifier again replaces its request', async () => {
    const replacement = { ...REQUEST, triggerTime: '2027-03-05T10:00:00.000Z' };
    await scheduler.scheduleNotification(REQUEST);
    await scheduler.scheduleNotification(replacement);
    expect(await scheduler.listPendingNotifications()).toEqual([replacement]);
  });

  test('scheduleNotification rejects a triggerTime that is not in the future', async () => {
    clock.state.currentTime = REQUEST.triggerTime;
    await expect(scheduler.scheduleNotification(REQUEST)).rejects.toThrow(REQUEST.triggerTime);
  });

  test('a triggerTime less than a second away is delivered', async () => {
    await scheduler.scheduleNotification({ ...REQUEST, triggerTime: '2027-03-03T15:00:00.500Z' });
    clock.advanceTime(5000);
    device.deliverDueNotifications();
    expect(device.state.delivered).toHaveLength(1);
  });

  test('cancelNotification removes pending and delivered notifications and ignores unknown identifiers', async () => {
    await deliverNotification(REQUEST);
    await scheduler.scheduleNotification({ ...REQUEST, identifier: 'later', triggerTime: '2027-04-01T00:00:00.000Z' });
    for (const identifier of [REQUEST.identifier, 'later', 'unknown']) await scheduler.cancelNotification(identifier);
    expect(await scheduler.listPendingNotifications()).toEqual([]);
    expect(device.state.delivered).toEqual([]);
  });

  test('each tap reaches the listener until it unsubscribes', async () => {
    const listener = jest.fn();
    const unsubscribe = scheduler.subscribeToTaps(listener);
    for (const triggerTime of ['2027-04-01T00:00:00.000Z', '2027-04-02T00:00:00.000Z', '2027-04-03T00:00:00.000Z']) {
      if (listener.mock.calls.length === 2) unsubscribe();
      await deliverNotification({ ...REQUEST, triggerTime });
      device.tapNotification(REQUEST.identifier);
    }
    expect(listener.mock.calls).toEqual([['draft-1'], ['draft-1']]);
  });

  test('the tap that launched the app is reported once across subscriptions', async () => {
    const listener = jest.fn();
    await deliverNotification(REQUEST);
    device.tapNotification(REQUEST.identifier);
    const unsubscribe = scheduler.subscribeToTaps(listener);
    await Promise.resolve();
    unsubscribe();
    scheduler.subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([['draft-1']]);
  });
});

describe('notification adapter on Android only', () => {
  test('requests use the reminder channel instead of the fallback channel', async () => {
    const { scheduler, device } = createAdapterSubject('android');
    await scheduler.scheduleNotification(REQUEST);
    expect(device.state.pending).toMatchObject([{ channelId: 'reminders' }]);
    expect(device.state.channels.reminders?.name).toBe('Event reminders');
  });

  test('a blocked reminder channel is reported as a denied permission', async () => {
    const { scheduler, device } = createAdapterSubject('android');
    await scheduler.scheduleNotification(REQUEST);
    device.state.channels.reminders!.importance = device.library.AndroidImportance.NONE;
    expect(await scheduler.getPermission()).toBe('denied');
  });

  test('canScheduleExactly follows the exact-alarm permission', async () => {
    const { scheduler, device } = createAdapterSubject('android');
    expect(await scheduler.canScheduleExactly()).toBe(true);
    device.state.canScheduleExactly = false;
    expect(await scheduler.canScheduleExactly()).toBe(false);
  });
});
