import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Place} from '../../model/place';
import {AppText} from '../AppText';
import {layout, Row} from '../Layout';
import {TextButton} from '../TextButton';

/** Says where distances are measured from: a place, or else the phone. */
export function SearchOrigin({place}: {place?: Place}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const origin =
    place &&
    (place.town?.name ?? t('mosques.zoneCentre', {code: place.zone.code}));
  return (
    <Row wraps gap="xs" style={layout.apart}>
      <AppText variant="detail" tone="muted" style={layout.shrink}>
        {origin ? t('mosques.fromPlace', {origin}) : t('mosques.fromPosition')}
      </AppText>
      <TextButton
        label={t('mosques.pickTown')}
        onPress={() => navigation.navigate('TownPicker')}
      />
    </Row>
  );
}
