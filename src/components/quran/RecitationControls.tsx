import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSettings} from '../../contexts/SettingsContext';
import {themed} from '../../contexts/ThemeContext';
import {useChangeSettings} from '../../hooks/useChangeSettings';
import type {Recitation} from '../../hooks/useRecitation';
import {isSounding} from '../../services/audio/player';
import {radii, spacing} from '../../utils/theme';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {layout, Row} from '../Layout';
import {SeekBar} from './SeekBar';

export function RecitationControls({
  status,
  repeats,
  toggle,
  toggleRepeat,
  previous,
  next,
}: Recitation): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const {showTranslation} = useSettings();
  const change = useChangeSettings();
  // The panel's colour runs on under the home bar.
  const {bottom} = useSafeAreaInsets();
  const plain = {kind: 'plain', tone: 'time'} as const;
  const asSwitch = (isOn: boolean) =>
    ({
      ...plain,
      role: 'switch',
      'aria-checked': isOn,
      style: isOn && styles.on,
    }) as const;
  const action = isSounding(status) ? 'pause' : 'play';

  return (
    <View
      style={[
        layout.column,
        styles.panel,
        {marginBottom: -bottom, paddingBottom: bottom + spacing.md},
      ]}>
      {status === 'failed' && (
        <AppText
          role="alert"
          variant="detail"
          tone="title"
          centred
          style={styles.failure}>
          {t('quran.unplayable')}
        </AppText>
      )}
      <SeekBar isLoaded={status !== 'stopped'} />
      <Row style={layout.apart}>
        <IconButton
          {...asSwitch(repeats)}
          icon="repeat"
          label={t('player.repeat')}
          onPress={toggleRepeat}
        />
        <IconButton
          {...plain}
          icon="skip-previous"
          label={t('quran.previous')}
          disabled={!previous}
          onPress={previous}
        />
        <IconButton
          kind="round"
          icon={action}
          label={t(`player.${action}`)}
          isBusy={status === 'buffering'}
          onPress={toggle}
        />
        <IconButton
          {...plain}
          icon="skip-next"
          label={t('quran.next')}
          disabled={!next}
          onPress={next}
        />
        <IconButton
          {...asSwitch(showTranslation)}
          icon="translate"
          label={t('quran.translation')}
          onPress={() => change({showTranslation: !showTranslation})}
        />
      </Row>
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    panel: {
      paddingHorizontal: 20,
      paddingTop: spacing.xs,
      borderTopLeftRadius: radii.xxl,
      borderTopRightRadius: radii.xxl,
      backgroundColor: colors.timesCard,
    },
    on: {
      borderWidth: 1.5,
      borderColor: colors.ring,
      backgroundColor: colors.background,
    },
    failure: {paddingTop: spacing.sm},
  }),
);
