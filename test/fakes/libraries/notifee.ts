import * as notificationTypes from '@notifee/react-native/dist/types/Notification';
import * as androidTypes from '@notifee/react-native/dist/types/NotificationAndroid';
import * as triggerTypes from '@notifee/react-native/dist/types/Trigger';

const {EventType} = notificationTypes;
const {AlarmType} = triggerTypes;
const {ENABLED, DISABLED} = androidTypes.AndroidNotificationSetting;

const TRIGGER_LIMITS = {android: 50, ios: 64};
const EXACT_TYPES = [
  AlarmType.SET_EXACT,
  AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
  AlarmType.SET_ALARM_CLOCK,
];

/** Notifee and the system behind it, with the faults that lose reminders. */
export function createFakeNotifee({now = Date.now, platform = 'android'} = {}) {
  const stored = new Map();
  let onBackgroundEvent = async _event => {};
  let exactAllowed = true;
  let inBackground = false;

  function show(notification) {
    // Android shows nothing on a channel that was never made.
    if (
      platform === 'ios' ||
      phone.channels.has(notification.android?.channelId)
    ) {
      phone.shown.push(notification);
    }
  }

  async function store(notification, {timestamp, alarmManager}) {
    await Promise.resolve();
    const exact = EXACT_TYPES.includes(alarmManager?.type);
    const {id, title, body} = notification;
    // A withheld exact alarm is listed like any other, and never fires.
    const armed = platform === 'ios' || exactAllowed || !exact;
    stored.set(id, {
      id,
      title,
      body,
      at: timestamp,
      exact,
      armed,
      notification,
    });
    if (inBackground) {
      await onBackgroundEvent({type: EventType.TRIGGER_NOTIFICATION_CREATED});
    }
    return id;
  }

  const notifee = {
    async createChannel(channel) {
      phone.channels.set(channel.id, channel);
      return channel.id;
    },
    createTriggerNotification(notification, trigger) {
      if (trigger.timestamp <= now()) {
        throw new Error(
          "notifee.createTriggerNotification(*) 'trigger.timestamp' date must be in the future.",
        );
      }
      return store(notification, trigger);
    },
    getTriggerNotificationIds: async () => [...stored.keys()],
    async cancelTriggerNotifications(ids = [...stored.keys()]) {
      ids.forEach(id => stored.delete(id));
    },
    displayNotification: async notification => show(notification),
    getNotificationSettings: async () => ({
      android: {alarm: platform === 'ios' || exactAllowed ? ENABLED : DISABLED},
    }),
    async openAlarmPermissionSettings() {
      phone.exactSettingsOpened += 1;
    },
    onBackgroundEvent(observer) {
      onBackgroundEvent = observer;
    },
  };

  const phone = {
    library: {
      ...notificationTypes,
      ...androidTypes,
      ...triggerTypes,
      default: notifee,
    },
    channels: new Map(),
    shown: [],
    exactSettingsOpened: 0,

    /** The triggers that will really fire, soonest first. */
    triggers: () =>
      [...stored.values()]
        .filter(trigger => trigger.armed)
        .sort((a, b) => a.at - b.at)
        .slice(0, TRIGGER_LIMITS[platform]),

    /** Withdrawing the permission cancels exact alarms, which stay listed. */
    allowExactAlarms(allowed) {
      exactAllowed = allowed;
      stored.forEach(trigger => {
        trigger.armed = allowed || !trigger.exact;
      });
    },

    /** Shows what is due, with the app closed. Only Android then runs code. */
    async deliverDue() {
      for (const {id, at, notification} of phone.triggers()) {
        if (at <= now() && stored.delete(id)) {
          show(notification);
          if (platform === 'android') {
            inBackground = true;
            await onBackgroundEvent({type: EventType.DELIVERED});
            inBackground = false;
          }
        }
      }
    },
  };
  return phone;
}
