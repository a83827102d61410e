import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../components/Screen';
import {ZoneChooser} from '../components/zones/ZoneChooser';
import {useChoosePlace} from '../hooks/usePlace';
import type {ScreenProps} from '../types/navigation';

export function ZonePickerScreen({
  navigation,
  route,
}: ScreenProps<'ZonePicker'>): ReactNode {
  const {t} = useTranslation();
  const from = route.params?.from;
  const choose = useChoosePlace(from !== undefined);
  return (
    <Screen title={t(from ? 'zones.chooseNew' : 'zones.title')}>
      <ZoneChooser
        from={from}
        onPick={place => {
          choose(place);
          navigation.popTo('Tabs', {screen: 'Home'});
        }}
      />
    </Screen>
  );
}
