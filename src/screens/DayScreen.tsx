import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../components/AppText';
import {Badge} from '../components/Badge';
import {Card} from '../components/Card';
import {layout, Row} from '../components/Layout';
import {Page} from '../components/Page';
import {Screen} from '../components/Screen';
import {ShareButton} from '../components/ShareButton';
import {MissingTimes} from '../components/times/MissingTimes';
import {prayerIcons} from '../components/times/prayerIcons';
import {TimesNotes} from '../components/times/TimesNotes';
import {useSettings} from '../contexts/SettingsContext';
import {useDateText} from '../hooks/useDateText';
import {usePlace} from '../hooks/usePlace';
import {useOccasions, useTimetable} from '../hooks/useTimetable';
import {occasionOn} from '../model/occasions';
import {labelOf} from '../model/place';
import {DAY_TIMES} from '../model/prayerDay';
import type {ScreenProps} from '../types/navigation';

export function DayScreen({route}: ScreenProps<'Day'>): ReactNode {
  const {t} = useTranslation();
  const text = useDateText();
  const {date} = route.params;
  const place = labelOf(usePlace(date));
  const day = useTimetable().get(date);
  const {hijriOffset} = useSettings();
  const awaitsSighting = useOccasions().some(
    each => each.day.date === date && each.awaitsSighting,
  );
  if (!day) {
    return (
      <Screen title={t('section.PrayerTimes')}>
        <MissingTimes date={date} />
      </Screen>
    );
  }

  const occasion = occasionOn(day);
  const hijri = text.hijri(day.hijri);
  const times = DAY_TIMES.flatMap(key => {
    const time = day[key];
    return time ? [{key, name: t(`prayer.${key}`), time: text.time(time)}] : [];
  });
  const shared = [
    [t('times.heading', {place}), text.fullDate(date), hijri].join('\n'),
    times.map(({name, time}) => `${name}: ${time}`).join('\n'),
  ];

  return (
    <Screen
      title={t('section.PrayerTimes')}
      actions={<ShareButton paragraphs={shared} />}>
      <Page>
        <Card kind="tinted" style={styles.heading}>
          <AppText variant="title" tone="title" centred>
            {text.fullDate(date)}
          </AppText>
          <AppText variant="strong" tone="primary" centred>
            {hijriOffset ? t('times.official', {hijri}) : hijri}
          </AppText>
          <AppText variant="detail" centred>
            {place}
          </AppText>
          {occasion && (
            <AppText variant="label" tone="onNotice" centred>
              {t(`occasion.${occasion}`)}
            </AppText>
          )}
          {awaitsSighting && (
            <AppText variant="caption" tone="onNotice" centred>
              {t('year.awaitsSighting')}
            </AppText>
          )}
        </Card>
        <TimesNotes date={date} />
        <Card style={styles.times}>
          {times.map(({key, name, time}) => (
            <Row key={key} accessible gap="md">
              <Badge of={prayerIcons[key]} />
              <Row wraps gap="xs" style={[layout.fill, layout.apart]}>
                <AppText variant="strong" tone="title">
                  {name}
                </AppText>
                <AppText variant="subtitle" tone="time" style={layout.shrink}>
                  {time}
                </AppText>
              </Row>
            </Row>
          ))}
        </Card>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({heading: {gap: 2}, times: {gap: 14}});
