import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCore} from '../../contexts/CoreContext';
import {usePlayerState} from '../../contexts/PlayerContext';
import {themed} from '../../contexts/ThemeContext';
import {useReading} from '../../hooks/useReading';
import {idOf} from '../../model/content';
import {isSounding} from '../../services/audio/player';
import {radii, spacing} from '../../utils/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {layout} from '../Layout';
import {sectionIcons} from '../sectionIcons';
import {Touchable} from '../Touchable';

/** A small bar for whatever is playing, on the screens that are not its own. */
export function MiniPlayer(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const {player} = useCore();
  const {sound, status} = usePlayerState();
  const verse = useReading(
    'surah',
    sound?.kind === 'surah' ? idOf(sound.surah) : undefined,
  )?.position;
  if (!sound || status === 'stopped') {
    return null;
  }
  const isRadio = sound.kind === 'radio';
  const action = isSounding(status) ? 'pause' : 'play';
  const destination = isRadio
    ? StackActions.push('Radio')
    : StackActions.push('Surah', {number: sound.surah.number, verse});

  return (
    <View style={[layout.column, styles.margin]}>
      <View style={[layout.row, styles.bar]}>
        <Touchable
          onPress={() => navigation.dispatch(destination)}
          style={[layout.row, layout.fill, styles.summary]}>
          <Icon name={isRadio ? sectionIcons.Radio : sectionIcons.Surahs} />
          <View style={layout.fill}>
            <AppText variant="label" tone="title" numberOfLines={1}>
              {isRadio ? sound.title : sound.surah.nameLatin}
            </AppText>
            <AppText variant="caption">
              {t(
                isRadio && status === 'failed'
                  ? 'radio.unavailable'
                  : `player.status.${status}`,
              )}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          kind="plain"
          tone="primary"
          icon={action}
          label={t(`player.${action}`)}
          onPress={action === 'play' ? player.resume : player.pause}
        />
        <IconButton
          kind="plain"
          tone="time"
          icon="close"
          label={t('player.stop')}
          onPress={player.stop}
        />
      </View>
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    margin: {paddingHorizontal: spacing.sm, paddingVertical: 6},
    bar: {
      paddingRight: spacing.xs,
      borderRadius: radii.lg,
      backgroundColor: colors.timesCard,
    },
    summary: {gap: 12, paddingLeft: 14, paddingVertical: spacing.sm},
  }),
);
