import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../components/Screen';
import {PlaceBrowser} from '../components/zones/PlaceBrowser';
import {ZonesGate} from '../components/zones/ZonesGate';
import {usePlace} from '../hooks/usePlace';
import {toPlace} from '../model/place';
import type {ScreenProps} from '../types/navigation';

/** Where to look for mosques. The prayer zone stays as it is. */
export function TownPickerScreen({
  navigation,
}: ScreenProps<'TownPicker'>): ReactNode {
  const {t} = useTranslation();
  const {code} = usePlace().zone;
  return (
    <Screen title={t('mosques.pickTown')}>
      <ZonesGate>
        {zones => {
          const own = zones.find(
            zone => zone.code === code && zone.towns?.length,
          );
          return (
            <PlaceBrowser
              zones={zones}
              suggestions={own?.towns?.map(town => ({zone: own, town}))}
              onPick={({zone, town}) =>
                navigation.popTo('Mosques', {around: toPlace(zone, town)})
              }
            />
          );
        }}
      </ZonesGate>
    </Screen>
  );
}
