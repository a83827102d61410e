import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HomeHeader, OVERLAP} from '../components/home/HomeHeader';
import {LatestActivities} from '../components/home/LatestActivities';
import {NextOccasion} from '../components/home/NextOccasion';
import {TileGrid} from '../components/home/TileGrid';
import {TodayCards} from '../components/home/TodayCards';
import {layout} from '../components/Layout';
import {ZoneChangeNotice} from '../components/zones/ZoneChangeNotice';
import {useTheme} from '../contexts/ThemeContext';
import {useToday} from '../hooks/useClock';
import {usePullToRefresh} from '../hooks/usePullToRefresh';
import {useRetryTimes} from '../hooks/useTimetable';
import {spacing} from '../utils/theme';

const LightStatusBar = (): ReactNode =>
  useIsFocused() && <StatusBar barStyle="light-content" />;

export function HomeScreen(): ReactNode {
  const {colors} = useTheme();
  const {top} = useSafeAreaInsets();
  return (
    <View style={layout.fill}>
      <LightStatusBar />
      <View style={{height: top, backgroundColor: colors.headerTop}} />
      <ScrollView refreshControl={usePullToRefresh(useRetryTimes(useToday()))}>
        <HomeHeader />
        <View style={[layout.column, layout.gutters, styles.cards]}>
          <TodayCards />
          <ZoneChangeNotice />
          <TileGrid />
          <NextOccasion />
          <LatestActivities />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: {gap: 12, marginTop: -OVERLAP, paddingBottom: spacing.md},
});
