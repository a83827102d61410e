import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {themed, useTheme} from '../../contexts/ThemeContext';
import {radii, spacing} from '../../utils/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {layout} from '../Layout';
import {sectionIcons, type Section} from '../sectionIcons';
import {Touchable} from '../Touchable';

/** What the longest one-word label needs, at normal text size. */
const TILE_WIDTH = 86;
const SECTIONS = Object.keys(sectionIcons) as Section[];

export function TileGrid(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const {width, scale} = useTheme();
  const fitting = Math.floor(
    (width - spacing.md) / (TILE_WIDTH * Math.max(1, scale)),
  );
  const share = {
    width: `${99.9 / (fitting >= 7 ? 7 : Math.min(4, fitting))}%` as const,
  };
  const open = (section: Section): void =>
    section === 'PrayerTimes' || section === 'Settings'
      ? navigation.navigate('Tabs', {screen: section})
      : navigation.navigate(section);

  return (
    <View style={styles.grid}>
      {SECTIONS.map(section => (
        <Touchable
          key={section}
          onPress={() => open(section)}
          style={[styles.tile, share]}>
          <View style={[layout.centre, styles.square]}>
            <Icon name={sectionIcons[section]} size={26} />
          </View>
          <AppText variant="tag" centred>
            {t(`section.${section}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    grid: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      rowGap: 12,
      marginTop: spacing.xs,
      marginHorizontal: -spacing.sm,
    },
    tile: {alignItems: 'center', gap: 6},
    square: {
      width: 56,
      height: 56,
      borderRadius: radii.lg,
      backgroundColor: colors.tint,
    },
  }),
);
