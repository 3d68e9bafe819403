// notifee's own JavaScript runs here, checks included, over a stand-in for its native side.
import { memoryStorage } from '../../test/standIns/memoryDevice.js';

const REMINDER = {
  id: 'visit-1',
  title: 'Visit at 10:00',
  body: 'Tap to open it.',
};

function phone(OS, { authorizationStatus = 1, alarm = 1, launch = null } = {}) {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  const created = [];
  const settings = async () => ({ authorizationStatus, android: { alarm } });
  Platform.OS = OS;
  NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 34,
    addListener() {},
    removeListeners() {},
    createChannel: async () => {},
    isChannelBlocked: async () => false,
    getNotificationSettings: settings,
    requestPermission: settings,
    getInitialNotification: async () => launch,
    getTriggerNotifications: async () => created,
    createTriggerNotification: async (notification, trigger) =>
      created.push({ notification, trigger }),
  };
  const { AlarmType } = require('@notifee/react-native');
  const { createReminders } = require('./reminders.js');
  return { reminders: createReminders(memoryStorage()), created, AlarmType };
}

describe.each(['ios', 'android'])('on %s', OS => {
  test('notifee accepts a reminder, and lists it again', async () => {
    const { reminders, created } = phone(OS);
    const at = Date.now() + 60_000;
    await reminders.schedule({ ...REMINDER, at });
    expect(created).toMatchObject([
      { notification: REMINDER, trigger: { timestamp: at } },
    ]);
    expect(await reminders.scheduled()).toEqual([{ id: REMINDER.id, at }]);
  });

  test('the press that started the app is heard', async () => {
    const { reminders } = phone(OS, { launch: { notification: REMINDER } });
    expect(await new Promise(reminders.onOpen)).toBe(REMINDER.id);
  });
});

test.each([
  ['allowed', 1, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['not allowed', 0, 'SET_AND_ALLOW_WHILE_IDLE'],
])('Android 14 reminds with exact alarms %s', async (_case, alarm, type) => {
  const { reminders, created, AlarmType } = phone('android', { alarm });
  await reminders.schedule({ ...REMINDER, at: Date.now() + 60_000 });
  expect(created[0].trigger.alarmManager).toEqual({ type: AlarmType[type] });
});

test('Android’s “denied” counts only once it has asked', async () => {
  const { reminders } = phone('android', { authorizationStatus: 0 });
  expect(await reminders.permission()).toBe('undecided');
  expect(await reminders.requestPermission()).toBe('denied');
});

test.each([
  [-1, 'undecided'],
  [0, 'denied'],
  [2, 'granted'],
])('iOS’s status %i is %s', async (authorizationStatus, permission) => {
  const { reminders } = phone('ios', { authorizationStatus });
  expect(await reminders.permission()).toBe(permission);
});
