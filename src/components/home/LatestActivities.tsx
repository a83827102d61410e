import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useContent} from '../../hooks/useContent';
import {spacing} from '../../utils/theme';
import {ActivityCard} from '../library/ActivityCard';
import {SectionTitle} from '../SectionTitle';

const SHOWN = 4;

export function LatestActivities(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {width, scale} = useTheme();
  const {items} = useContent('activities');
  if (!items?.length) {
    return null;
  }
  const size = {width: Math.min(230 * scale, width - 2 * spacing.lg)};
  return (
    <View>
      <SectionTitle
        title={t('home.latestActivities')}
        onSeeAll={() => navigation.navigate('Activities')}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.row}>
        {items.slice(0, SHOWN).map(activity => (
          <ActivityCard key={activity.id} activity={activity} style={size} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {marginHorizontal: -spacing.md},
  row: {gap: 12, paddingHorizontal: spacing.md, paddingVertical: spacing.sm},
});
