import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {themed, useTheme} from '../../contexts/ThemeContext';
import {useDateText} from '../../hooks/useDateText';
import {HOME_TIMES, type HomeTime, type PrayerDay} from '../../model/prayerDay';
import {radii, shadows, spacing} from '../../utils/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {prayerIcons} from '../times/prayerIcons';
import {Touchable} from '../Touchable';

/** The screen width that six times need in one row, at normal text size. */
const ONE_ROW_WIDTH = 350;

interface Props {
  day: PrayerDay;
  next?: HomeTime;
}

export function TimesCard({day, next}: Props): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const text = useDateText();
  const {width, scale} = useTheme();
  const share = width >= ONE_ROW_WIDTH * scale ? styles.sixth : styles.third;
  return (
    <Touchable
      aria-label={HOME_TIMES.map(
        prayer => `${t(`prayer.${prayer}`)} ${text.time(day[prayer])}`,
      ).join(', ')}
      accessibilityHint={t('times.openDay')}
      onPress={() => navigation.navigate('Day', {date: day.date})}
      style={styles.card}>
      {HOME_TIMES.map(prayer => (
        <View
          key={prayer}
          style={[styles.time, share, prayer === next && styles.next]}>
          <AppText variant="tag" tone="time">
            {t(`prayer.${prayer}`)}
          </AppText>
          <Icon name={prayerIcons[prayer]} size={24} />
          <AppText variant="label" tone="time">
            {text.digits(day[prayer])}
          </AppText>
        </View>
      ))}
    </Touchable>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: spacing.sm,
      borderRadius: radii.xl,
      backgroundColor: colors.timesCard,
      boxShadow: shadows.card,
    },
    time: {
      alignItems: 'center',
      gap: 6,
      paddingVertical: 10,
      borderRadius: radii.md,
      borderWidth: 2,
      borderColor: 'transparent',
    },
    sixth: {flexGrow: 1, minWidth: 46},
    third: {width: '33.3%'},
    next: {borderColor: colors.ring, backgroundColor: colors.background},
  }),
);
