import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useCore} from '../../contexts/CoreContext';
import {useStore} from '../../contexts/storeContext';
import {AppText} from '../AppText';
import {Row} from '../Layout';
import {Slider} from '../Slider';

const SEEK_STEP_S = 10;

const lengthText = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;

/** The only part of the screen that follows playback. */
export function SeekBar({isLoaded}: {isLoaded: boolean}): ReactNode {
  const {t} = useTranslation();
  const {player} = useCore();
  const progress = useStore(player.progress);
  const {position, duration} = isLoaded ? progress : {position: 0, duration: 0};
  return (
    <Row gap="xs">
      <AppText aria-hidden variant="caption" tone="time">
        {lengthText(position)}
      </AppText>
      <Slider
        label={t('player.position')}
        value={position}
        valueText={`${lengthText(position)} / ${lengthText(duration)}`}
        max={duration}
        step={SEEK_STEP_S}
        onChange={player.seek}
      />
      <AppText aria-hidden variant="caption" tone="time">
        {duration > 0 ? lengthText(duration) : '–:––'}
      </AppText>
    </Row>
  );
}
