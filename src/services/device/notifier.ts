import type * as Notifee from '@notifee/react-native';
import type {Notice, Notifier} from '../../types/device';

/** Android keeps a user's sound and blocking choices under this id. */
export const REMINDER_CHANNEL = 'reminders';

const isPastTime = (error: unknown): boolean =>
  error instanceof Error && error.message.includes('must be in the future');

export function createNotifier(library: typeof Notifee): Notifier {
  const {default: notifee, AlarmType, EventType, TriggerType} = library;

  // Creating it again only renames it, which follows a change of language.
  const openChannel = ({channelName}: Notice) =>
    notifee.createChannel({
      id: REMINDER_CHANNEL,
      name: channelName,
      importance: library.AndroidImportance.HIGH,
      sound: 'default',
    });

  const describe = (
    {title, body}: Notice,
    dueAt?: number,
  ): Notifee.Notification => ({
    title,
    body,
    android: {
      channelId: REMINDER_CHANNEL,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
      category: library.AndroidCategory.REMINDER,
      visibility: library.AndroidVisibility.PUBLIC,
      // Android 7 has no channels, and reads these two here.
      importance: library.AndroidImportance.HIGH,
      sound: 'default',
      // One that arrives late, as after a reboot, shows when it was due.
      showTimestamp: true,
      timestamp: dueAt,
    },
    ios: {sound: 'default'},
  });

  async function isExact(): Promise<boolean> {
    const {android} = await notifee.getNotificationSettings();
    return android.alarm !== library.AndroidNotificationSetting.DISABLED;
  }

  return {
    isExact,
    scheduledIds: () => notifee.getTriggerNotificationIds(),
    cancel: ids => notifee.cancelTriggerNotifications(ids),
    openExactSettings: () => notifee.openAlarmPermissionSettings(),

    async schedule(notices) {
      if (notices.length === 0) {
        return;
      }
      await openChannel(notices[0]);
      // Notifee silently drops an exact alarm that Android withholds.
      const type = (await isExact())
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      for (const {id, at, ...notice} of notices) {
        try {
          await notifee.createTriggerNotification(
            {id, ...describe(notice, at)},
            {type: TriggerType.TIMESTAMP, timestamp: at, alarmManager: {type}},
          );
        } catch (error) {
          if (!isPastTime(error)) {
            throw error;
          }
          // An earlier trigger with this id would otherwise still fire.
          await notifee.cancelTriggerNotifications([id]);
        }
      }
    },

    async showNow(notice) {
      await openChannel(notice);
      await notifee.displayNotification(describe(notice));
    },

    onBackgroundDelivery(task) {
      // Creating a trigger is an event too, and answering it would loop.
      notifee.onBackgroundEvent(async ({type}) => {
        if (type === EventType.DELIVERED) {
          await task();
        }
      });
    },
  };
}
