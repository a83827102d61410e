import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../components/AppText';
import {Icon} from '../components/Icon';
import {layout} from '../components/Layout';
import {MiniPlayer} from '../components/player/MiniPlayer';
import {Touchable} from '../components/Touchable';
import {themed, useTheme} from '../contexts/ThemeContext';
import type {TabRoutes} from '../types/navigation';
import {spacing} from '../utils/theme';

const ICONS = {
  Home: 'home-variant',
  PrayerTimes: 'calendar-clock',
  Bookmarks: 'bookmark',
  Settings: 'cog',
} as const;
/** The screen width that the four labels need on one line, at normal text size. */
const LABELS_WIDTH = 300;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width} = useTheme();
  return (
    <View>
      <MiniPlayer />
      <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
        <View role="tablist" style={[layout.row, layout.column]}>
          {state.routes.map((route, index) => {
            const name = route.name as keyof TabRoutes;
            const isOpen = index === state.index;
            const tone = isOpen ? 'primary' : 'muted';
            return (
              <Touchable
                key={route.key}
                role="tab"
                aria-selected={isOpen}
                onPress={() => navigation.navigate(name)}
                style={styles.tab}>
                <Icon
                  name={isOpen ? ICONS[name] : `${ICONS[name]}-outline`}
                  size={24}
                  tone={tone}
                />
                <AppText
                  variant="tag"
                  tone={tone}
                  maxScale={width / LABELS_WIDTH}>
                  {t(`section.${name}`)}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    bar: {
      borderTopWidth: 1,
      borderTopColor: colors.divider,
      backgroundColor: colors.card,
    },
    tab: {
      flexGrow: 1,
      minWidth: '20%',
      alignItems: 'center',
      gap: 2,
      paddingVertical: spacing.sm,
    },
  }),
);
