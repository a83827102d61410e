import {useNavigation} from '@react-navigation/native';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type ViewStyle} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useDateText} from '../../hooks/useDateText';
import {partsOf} from '../../model/calendar';
import {occasionOn} from '../../model/occasions';
import {PRAYERS, type PrayerDay} from '../../model/prayerDay';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {layout, Row} from '../Layout';
import {Touchable, type TouchableProps} from '../Touchable';
import type {TableMetrics} from './tableMetrics';

interface Props {
  day: PrayerDay;
  /** With the user's offset applied. */
  hijri: string;
  isToday: boolean;
  metrics: TableMetrics;
}

function DayCell({
  day,
  isToday,
  metrics,
  style,
  ...rest
}: Omit<Props, 'hijri'> & TouchableProps): ReactNode {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const stripe = partsOf(day.date).day % 2 ? colors.background : colors.surface;
  const ground = occasionOn(day) ? colors.notice : stripe;
  const look: ViewStyle = {
    height: metrics.rowHeight,
    backgroundColor: isToday ? colors.primary : ground,
  };
  return (
    <Touchable
      onPress={() => navigation.navigate('Day', {date: day.date})}
      style={[look, style]}
      {...rest}
    />
  );
}

/** The pinned half of a row. Screen readers hear the date with the other half. */
export const DateCell = memo(function DateCellView({
  hijri,
  ...row
}: Props): ReactNode {
  const text = useDateText();
  const {day, isToday, metrics} = row;
  return (
    <DayCell
      {...row}
      aria-hidden
      tabIndex={-1}
      style={[styles.date, {width: metrics.widths.date}]}>
      <AppText
        variant="label"
        tone={isToday ? 'onPrimary' : 'time'}
        maxScale={metrics.scale}>
        {text.dayOfMonth(day.date)}
      </AppText>
      <Row style={styles.hijri}>
        <AppText
          variant="caption"
          tone={isToday ? 'onPrimary' : 'time'}
          maxScale={metrics.scale * 0.92}>
          {text.shortHijri(hijri)}
        </AppText>
        {occasionOn(day) && (
          <Icon
            name="star"
            size={10 * metrics.scale}
            tone={isToday ? 'onPrimary' : 'onNotice'}
          />
        )}
      </Row>
    </DayCell>
  );
});

export const TimesCell = memo(function TimesCellView({
  hijri,
  ...row
}: Props): ReactNode {
  const {t} = useTranslation();
  const text = useDateText();
  const {day, isToday, metrics} = row;
  const occasion = occasionOn(day);
  const spoken = [
    ...(isToday ? [t('year.today')] : []),
    text.fullDate(day.date),
    text.hijri(hijri),
    ...(occasion ? [t(`occasion.${occasion}`)] : []),
    ...PRAYERS.map(
      prayer => `${t(`prayer.${prayer}`)} ${text.time(day[prayer])}`,
    ),
  ];
  return (
    <DayCell {...row} aria-label={spoken.join(', ')} style={layout.row}>
      {PRAYERS.map(prayer => (
        <AppText
          key={prayer}
          variant={isToday ? 'label' : 'detail'}
          tone={isToday ? 'onPrimary' : 'time'}
          centred
          maxScale={metrics.scale}
          style={{width: metrics.widths[prayer]}}>
          {text.digits(day[prayer])}
        </AppText>
      ))}
    </DayCell>
  );
});

const styles = StyleSheet.create({
  date: {justifyContent: 'center', paddingLeft: 8},
  hijri: {gap: 1},
});
