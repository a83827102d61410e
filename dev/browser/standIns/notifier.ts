import type {Notice, Notifier} from '../../../src/types/device';
import {logToPanel, simulation} from '../simulation';
import {clock} from './clock';

function show({title, body}: Notice): Notification {
  logToPanel(`Notified: ${title}\n${body}`);
  return new Notification(title, {body});
}

/** The browser's notifications, on timers that last as long as the page. */
export function createNotifier(): Notifier {
  const timers = new Map<string, number>();
  function cancel(id: string): void {
    clearTimeout(timers.get(id));
    timers.delete(id);
  }

  return {
    scheduledIds: async () => [...timers.keys()],
    async schedule(notices) {
      for (const notice of notices) {
        cancel(notice.id);
        const deliver = (): void => {
          cancel(notice.id);
          show(notice);
        };
        timers.set(
          notice.id,
          window.setTimeout(deliver, notice.at - clock.now()),
        );
      }
    },
    cancel: async ids => ids.forEach(cancel),
    async showNow(notice) {
      show(notice);
    },
    isExact: async () => !simulation.get().inexactAlarms,
    openExactSettings: async () => logToPanel('Opened the alarm settings'),
    // A closed page is never woken.
    onBackgroundDelivery() {},
  };
}
