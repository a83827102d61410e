import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../components/AppText';
import {Badge} from '../components/Badge';
import {Button} from '../components/Button';
import {MosqueMap} from '../components/mosques/MosqueMap';
import {Page} from '../components/Page';
import {RowCard} from '../components/RowCard';
import {Screen} from '../components/Screen';
import {useLinks} from '../hooks/useLinks';
import {
  directionTo,
  distanceText,
  mapsLink,
  RADII_M,
} from '../model/mosqueSearch';
import type {ScreenProps} from '../types/navigation';

export function MosqueScreen({route}: ScreenProps<'Mosque'>): ReactNode {
  const {t} = useTranslation();
  const {platform, open} = useLinks();
  const {mosque, number, origin} = route.params;
  const radiusM =
    RADII_M.find(radius => radius >= mosque.distanceM) ?? mosque.distanceM;
  return (
    <Screen title={t('section.Mosques')}>
      <Page>
        <AppText role="heading" variant="headline" tone="title">
          {mosque.name}
        </AppText>
        <MosqueMap
          origin={origin}
          radiusM={radiusM}
          mosques={[mosque]}
          firstNumber={number}
        />
        <RowCard
          leading={<Badge of="map-marker-distance" />}
          title={`${distanceText(mosque.distanceM)} · ${t(`direction.${directionTo(origin, mosque)}`)}`}
          detail={t('mosques.straightLine')}
        />
        <Button
          icon="directions"
          label={t('mosques.openInMaps')}
          onPress={() => open(mapsLink(mosque, platform))}
        />
      </Page>
    </Screen>
  );
}
