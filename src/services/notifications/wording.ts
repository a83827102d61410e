import type {TFunction} from 'i18next';
import {dateTextFor} from '../../model/dateText';
import {placeOn, type Place} from '../../model/place';
import type {DueReminder, ReminderPlan} from '../../model/reminderPlan';
import type {Settings} from '../../model/settings';
import type {Notice, TimedNotice} from '../../types/device';

export const plainNotice = (
  t: TFunction,
  which: 'test' | 'closing',
): Notice => ({
  title: t(`notice.${which}Title`),
  body: t(`notice.${which}Body`),
  channelName: t('notice.channel'),
});

/**
 * Every notice gives the published time and its date, since Android may deliver
 * one late. An early one never reads as if the time had come.
 */
export function noticesFor(
  {alerts, closingAt}: ReminderPlan,
  places: Place[],
  {language, use24h}: Settings,
  t: TFunction,
): TimedNotice[] {
  const text = dateTextFor(language, use24h);

  function word(
    {prayer, time, offsetMin}: DueReminder,
    part: 'title' | 'body',
  ): string {
    const subject = prayer === 'syuruk' ? 'syuruk' : 'prayer';
    const when = offsetMin > 0 ? 'early' : 'due';
    return t(`notice.${subject}.${when}.${part}`, {
      prayer: t(`prayer.${prayer}`),
      time: text.time(time),
      minutes: offsetMin,
    });
  }

  const notices = alerts.map(alert => {
    const [{date, at}] = alert;
    const place = placeOn(places, date);
    const footer = [place?.town?.name, place?.zone.code, text.shortDate(date)]
      .filter(Boolean)
      .join(' · ');
    return {
      id: [place?.zone.code, date, ...alert.map(({prayer}) => prayer)].join(
        ':',
      ),
      at,
      title: alert.map(due => word(due, 'title')).join(' · '),
      body: [...alert.map(due => word(due, 'body')), footer].join(' '),
      channelName: t('notice.channel'),
    };
  });
  return closingAt
    ? [
        ...notices,
        {...plainNotice(t, 'closing'), id: 'open-the-app', at: closingAt},
      ]
    : notices;
}
