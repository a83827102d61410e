import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {themed} from '../../contexts/ThemeContext';
import {REMINDER_OFFSET, type Reminder} from '../../model/reminderPlan';
import {radii, spacing} from '../../utils/theme';
import {AppText} from '../AppText';
import {Badge} from '../Badge';
import {Card} from '../Card';
import {layout} from '../Layout';
import {Slider} from '../Slider';
import {Stepper} from '../Stepper';
import {prayerIcons} from '../times/prayerIcons';
import {Touchable} from '../Touchable';

interface Props {
  reminder: Reminder;
  /** Today's time, in words. */
  time?: string;
  onChange(change: Partial<Reminder>): void;
}

export function ReminderCard({reminder, time, onChange}: Props): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const {prayer, enabled, offsetMin} = reminder;
  const name = t(`prayer.${prayer}`);
  const offset = {
    label: t('reminders.offsetOf', {prayer: name}),
    value: offsetMin,
    valueText:
      offsetMin > 0
        ? t('reminders.before', {minutes: offsetMin})
        : t('reminders.onTime'),
    onChange: (minutes: number) => onChange({offsetMin: Math.round(minutes)}),
  };
  return (
    <Card style={styles.card}>
      <Touchable
        role="switch"
        aria-label={name}
        aria-checked={enabled}
        onPress={() => onChange({enabled: !enabled})}
        style={[layout.row, styles.toggle]}>
        <Badge of={prayerIcons[prayer]} />
        <View style={layout.fill}>
          <AppText variant="strong" tone="title">
            {name}
          </AppText>
          {time && (
            <AppText variant="detail" tone="muted">
              {time}
            </AppText>
          )}
        </View>
        <View style={[styles.track, enabled && styles.trackOn]}>
          <View style={[styles.thumb, enabled && styles.thumbOn]} />
        </View>
      </Touchable>
      {enabled && (
        <View>
          <Stepper {...offset} range={REMINDER_OFFSET} />
          <Slider {...offset} max={REMINDER_OFFSET.max} step={5} />
        </View>
      )}
    </Card>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    card: {paddingVertical: spacing.sm, paddingHorizontal: 14},
    toggle: {gap: 12, minHeight: 48},
    track: {
      width: 50,
      height: 30,
      padding: 4,
      justifyContent: 'center',
      borderRadius: radii.pill,
      borderWidth: 2,
      borderColor: colors.muted,
      backgroundColor: colors.control,
    },
    trackOn: {
      alignItems: 'flex-end',
      padding: 2,
      borderColor: colors.primary,
      backgroundColor: colors.primary,
    },
    thumb: {
      width: 16,
      height: 16,
      borderRadius: radii.pill,
      backgroundColor: colors.muted,
    },
    thumbOn: {width: 22, height: 22, backgroundColor: colors.onPrimary},
  }),
);
