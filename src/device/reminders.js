// Notifications that the phone itself shows at a set time.
//   permission()         'granted', 'denied' or 'undecided'
//   requestPermission()  asks, and gives the same
//   openSettings()       shows where the phone lets the user change their answer
//   scheduled()          [{ id, at }] of those still to come
//   schedule({ id, at, title, body })
//                        replaces any with that id; `at` is in ms, in the future
//   cancel(ids)
//   onOpen(listener)     calls listener(id) for each press, also the one that
//                        started the app; returns the function that stops it
// iOS keeps 64 at most, and Android about 50.
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

const ASKED_KEY = 'notificationsAsked';

const CHANNEL = {
  id: 'visits',
  name: 'Visit reminders',
  importance: AndroidImportance.HIGH,
  visibility: AndroidVisibility.PRIVATE,
  sound: 'default',
};

async function alarmType() {
  const { android } = await notifee.getNotificationSettings();
  // An exact alarm that Android has not allowed is dropped without an error.
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

async function schedule({ id, at, title, body }) {
  await notifee.createChannel(CHANNEL);
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { at: String(at) },
      android: {
        channelId: CHANNEL.id,
        smallIcon: 'ic_notification',
        visibility: AndroidVisibility.PRIVATE,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      alarmManager: { type: await alarmType() },
    },
  );
}

// A press can come before any screen listens, and by two routes at once.
function watchPresses() {
  const listeners = new Set();
  const heard = new Set();
  let waiting = null;

  function deliver() {
    if (waiting && listeners.size) {
      const { id } = waiting;
      waiting = null;
      listeners.forEach(listener => listener(id));
    }
  }

  function hear(notification) {
    // A moved visit reminds again under the same id.
    const press = `${notification.id} ${notification.data?.at}`;
    if (!heard.has(press)) {
      heard.add(press);
      waiting = notification;
    }
  }

  async function onEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      hear(detail.notification);
      deliver();
    }
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);

  return function onOpen(listener) {
    listeners.add(listener);
    notifee
      .getInitialNotification()
      .catch(() => null)
      .then(launch => launch && hear(launch.notification))
      .then(deliver);
    return () => listeners.delete(listener);
  };
}

/** Call once as the bundle loads: notifee wants its handlers before any screen. */
export function createReminders(keyValue) {
  async function permission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      const blocked = await notifee.isChannelBlocked(CHANNEL.id);
      return blocked ? 'denied' : 'granted';
    }
    // Android says denied even before it has asked.
    const asked =
      Platform.OS === 'android'
        ? await keyValue.get(ASKED_KEY)
        : authorizationStatus === AuthorizationStatus.DENIED;
    return asked ? 'denied' : 'undecided';
  }

  return {
    permission,
    async requestPermission() {
      await notifee.requestPermission();
      await keyValue.set(ASKED_KEY, 'true');
      return permission();
    },
    // notifee's own way does nothing on iOS.
    openSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),
    async scheduled() {
      const pending = await notifee.getTriggerNotifications();
      return pending.map(({ notification }) => ({
        id: notification.id,
        at: Number(notification.data?.at),
      }));
    },
    schedule,
    cancel: ids => notifee.cancelTriggerNotifications(ids),
    onOpen: watchPresses(),
  };
}
