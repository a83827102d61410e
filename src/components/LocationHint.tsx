import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useCore} from '../contexts/CoreContext';
import {useAttempt} from '../hooks/useAttempt';
import type {LocationState} from '../hooks/useLocation';
import {Hint} from './Hint';

export function LocationHint({
  problem,
}: Pick<LocationState, 'problem'>): ReactNode {
  const {t} = useTranslation();
  const {permissions} = useCore().device;
  const attempt = useAttempt('open');
  const openSettings = {
    label: t('common.openSettings'),
    onPress: () => attempt(permissions.openSettings('location')),
  };
  return (
    problem && (
      <Hint
        icon="map-marker-off-outline"
        message={t(`location.${problem}`)}
        action={problem === 'denied' ? openSettings : undefined}
      />
    )
  );
}
