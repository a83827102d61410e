import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../components/AppText';
import {Button} from '../components/Button';
import {Hint} from '../components/Hint';
import {LocationHint} from '../components/LocationHint';
import {Page} from '../components/Page';
import {Dial} from '../components/qibla/Dial';
import {SunCard} from '../components/qibla/SunCard';
import {TurnGuide} from '../components/qibla/TurnGuide';
import {Screen} from '../components/Screen';
import {useMinute} from '../hooks/useClock';
import {useCompass} from '../hooks/useCompass';
import {useLocation} from '../hooks/useLocation';
import {usePlace} from '../hooks/usePlace';
import {qiblaBearing, sunGuide} from '../model/qibla';
import {centreOf} from '../model/zone';

export function QiblaScreen(): ReactNode {
  const {t} = useTranslation();
  const {zone} = usePlace();
  const {position, problem, isBusy, ask} = useLocation('onOpen');
  const {sensor, heading} = useCompass();
  const from = position ?? centreOf(zone);
  const bearing = qiblaBearing(from);
  const sun = sunGuide(from, useMinute());
  const isLive = sensor === 'good' || sensor === 'inaccurate';

  return (
    <Screen title={t('section.Qibla')}>
      <Page>
        <View accessible>
          <AppText
            variant="display"
            tone="primary"
            centred>{`${bearing.toFixed(1)}°`}</AppText>
          <AppText variant="detail" tone="muted" centred>
            {position
              ? t('qibla.fromPosition')
              : t('qibla.fromZone', {code: zone.code})}
          </AppText>
        </View>
        {sensor === 'absent' && (
          <Hint icon="compass-off-outline" message={t('qibla.noCompass')} />
        )}
        <Dial
          heading={heading}
          isLive={isLive}
          bearing={bearing}
          sunAzimuth={sun?.azimuth}
        />
        {isLive && <TurnGuide heading={heading} bearing={bearing} />}
        {sensor === 'inaccurate' && (
          <Hint icon="infinity" message={t('qibla.calibrate')} />
        )}
        {sun && <SunCard sun={sun} />}
        <LocationHint problem={problem} />
        <Button
          kind={position ? 'tinted' : 'filled'}
          icon="crosshairs-gps"
          label={t(position ? 'location.update' : 'location.use')}
          isBusy={isBusy}
          onPress={ask}
        />
      </Page>
    </Screen>
  );
}
