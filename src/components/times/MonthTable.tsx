import {useDeferredValue, useMemo, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useSettings} from '../../contexts/SettingsContext';
import {themed, useTheme} from '../../contexts/ThemeContext';
import {useToday} from '../../hooks/useClock';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useRetryTimes, useTimetable} from '../../hooks/useTimetable';
import {PRAYERS, type PrayerDay} from '../../model/prayerDay';
import {shownHijri} from '../../model/timetable';
import {spacing} from '../../utils/theme';
import {AppText} from '../AppText';
import {Footnote} from '../Footnote';
import {layout} from '../Layout';
import {MonthFooter} from './MonthFooter';
import {DateCell, TimesCell} from './MonthRows';
import {measureTable} from './tableMetrics';

const ROWS_ABOVE_TODAY = 2;
const ROWS_IN_VIEW = 14;

/** Opens at today. When too wide, the times scroll sideways past the pinned dates. */
export function MonthTable({days}: {days: PrayerDay[]}): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width, scale} = useTheme();
  const {hijriOffset} = useSettings();
  const timetable = useTimetable();
  const today = useToday();
  const metrics = useMemo(() => measureTable(width, scale), [width, scale]);
  const body = useRef<ScrollView>(null);

  const sideways = useSharedValue(0);
  const onSideways = useAnimatedScrollHandler(event =>
    sideways.set(event.contentOffset.x),
  );
  const followsBody = useAnimatedStyle(() => ({
    transform: [{translateX: -sideways.get()}],
  }));

  const firstRow = Math.max(
    0,
    days.findIndex(day => day.date === today) - ROWS_ABOVE_TODAY,
  );
  // The rows in view are drawn first, and the rest just after.
  const isWhole = useDeferredValue(true, false);
  const isDrawn = (row: number): boolean =>
    isWhole ||
    (row >= Math.min(firstRow, days.length - ROWS_IN_VIEW) &&
      row < firstRow + ROWS_IN_VIEW);
  const cells = (Cell: typeof DateCell): ReactNode =>
    days.map((day, row) =>
      !isDrawn(row) ? (
        <View key={day.date} style={{height: metrics.rowHeight}} />
      ) : (
        <Cell
          key={day.date}
          day={day}
          hijri={shownHijri(timetable, day, hijriOffset).hijri}
          isToday={day.date === today}
          metrics={metrics}
        />
      ),
    );

  return (
    <View style={[layout.fill, layout.column]}>
      <View
        aria-hidden
        style={[layout.row, styles.head, {height: metrics.headHeight}]}>
        <AppText
          variant="tag"
          tone="time"
          maxScale={metrics.scale * 0.92}
          style={[styles.dateHead, {width: metrics.widths.date}]}>
          {t('times.date')}
        </AppText>
        <View style={styles.window}>
          <Animated.View style={[styles.across, followsBody]}>
            {PRAYERS.map(prayer => (
              <View key={prayer} style={{width: metrics.widths[prayer]}}>
                <AppText
                  variant="tag"
                  tone="time"
                  centred
                  maxScale={metrics.scale * 0.92}>
                  {t(`prayer.${prayer}`)}
                </AppText>
              </View>
            ))}
          </Animated.View>
        </View>
      </View>
      <ScrollView
        ref={body}
        refreshControl={usePullToRefresh(useRetryTimes(days[0].date))}
        onContentSizeChange={() =>
          body.current?.scrollTo({
            y: firstRow * metrics.rowHeight,
            animated: false,
          })
        }>
        <View style={styles.across}>
          <View>{cells(DateCell)}</View>
          <Animated.ScrollView
            horizontal
            bounces={false}
            persistentScrollbar
            scrollEnabled={metrics.scrollsSideways}
            scrollEventThrottle={16}
            onScroll={onSideways}>
            <View>{cells(TimesCell)}</View>
          </Animated.ScrollView>
        </View>
        <MonthFooter days={days} />
      </ScrollView>
      {metrics.scrollsSideways && <Footnote>{t('times.sideways')}</Footnote>}
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    head: {backgroundColor: colors.timesCard},
    dateHead: {paddingLeft: spacing.sm},
    window: {flex: 1, overflow: 'hidden'},
    across: {flexDirection: 'row'},
  }),
);
