import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSettings} from '../../contexts/SettingsContext';
import {themed, useTheme} from '../../contexts/ThemeContext';
import type {Verse} from '../../model/content';
import {spacing} from '../../utils/theme';
import {AppText} from '../AppText';
import {Badge} from '../Badge';
import {Icon} from '../Icon';
import {layout} from '../Layout';
import {Touchable} from '../Touchable';

interface Props {
  verse: Verse;
  isLastRead: boolean;
  onMark(verse: number): void;
}

export const VerseRow = memo(function VerseRowView({
  verse,
  isLastRead,
  onMark,
}: Props): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isCramped} = useTheme();
  const {showTranslation} = useSettings();
  return (
    <>
      {verse.basmala ? (
        <AppText variant="arabic" tone="primary" centred style={styles.verse}>
          {verse.basmala}
        </AppText>
      ) : null}
      <View style={[styles.verse, isLastRead && styles.lastRead]}>
        <View style={!isCramped && styles.beside}>
          <Touchable
            aria-label={t(isLastRead ? 'quran.lastRead' : 'quran.markVerse', {
              verse: verse.number,
            })}
            onPress={() => onMark(verse.number)}
            style={styles.number}>
            <Badge of={verse.number} />
            {isLastRead && (
              <View style={styles.ribbon}>
                <Icon name="bookmark" size={18} />
              </View>
            )}
          </Touchable>
          <AppText
            variant="arabic"
            tone="title"
            accessibilityLanguage="ar"
            style={!isCramped && layout.fill}>
            {verse.arabic}
          </AppText>
        </View>
        {showTranslation && verse.translation !== '' && (
          <AppText>{verse.translation}</AppText>
        )}
      </View>
    </>
  );
});

const useStyles = themed(colors =>
  StyleSheet.create({
    verse: {
      paddingHorizontal: spacing.md,
      paddingTop: spacing.sm,
      paddingBottom: 12,
      borderBottomWidth: 1,
      borderBottomColor: colors.divider,
    },
    lastRead: {backgroundColor: colors.surface},
    beside: {flexDirection: 'row', gap: spacing.sm},
    number: {marginTop: 12, alignSelf: 'flex-start', alignItems: 'flex-start'},
    ribbon: {position: 'absolute', top: -10, right: -6},
  }),
);
