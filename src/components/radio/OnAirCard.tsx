import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useCore} from '../../contexts/CoreContext';
import {usePlayerState} from '../../contexts/PlayerContext';
import {useDateText} from '../../hooks/useDateText';
import type {OnAir} from '../../model/radioSchedule';
import {isSounding} from '../../services/audio/player';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Hint} from '../Hint';
import {IconButton} from '../IconButton';
import {Column, layout, Row} from '../Layout';

export function OnAirCard({current, next}: OnAir): ReactNode {
  const {t} = useTranslation();
  const text = useDateText();
  const {player} = useCore();
  const state = usePlayerState();
  const status = state.sound?.kind === 'radio' ? state.status : 'stopped';
  const action = isSounding(status) ? 'stop' : 'play';
  // The stream outlasts a programme, so the lock screen names the station.
  const play = (): void =>
    player.play({
      kind: 'radio',
      title: t('radio.live'),
      streamUrl: (current ?? next)?.streamUrl ?? '',
    });

  return (
    <Card kind="tinted">
      <Row gap="md">
        <Column gap="xs" style={layout.fill}>
          <AppText variant="label" tone="primary">
            {t(
              status === 'playing' || status === 'buffering'
                ? `player.status.${status}`
                : 'radio.onNow',
            )}
          </AppText>
          <AppText variant="title" tone="title">
            {current?.title ?? t('radio.live')}
          </AppText>
        </Column>
        <IconButton
          kind="round"
          icon={action}
          label={t(`player.${action}`)}
          isBusy={status === 'buffering'}
          onPress={action === 'play' ? play : player.stop}
        />
      </Row>
      {next && (
        <AppText variant="detail">
          {t('radio.next', {
            title: next.title,
            day: text.weekday(next.dayOfWeek % 7),
            time: text.time(next.start),
          })}
        </AppText>
      )}
      {status === 'failed' && (
        <Hint
          icon="access-point-off"
          message={t('radio.unavailable')}
          action={{label: t('common.retry'), onPress: play}}
        />
      )}
    </Card>
  );
}
