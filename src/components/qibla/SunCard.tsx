import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {SunGuide} from '../../model/qibla';
import {Badge} from '../Badge';
import {RowCard} from '../RowCard';

export function SunCard({sun}: {sun: SunGuide}): ReactNode {
  const {t} = useTranslation();
  const degrees = Math.round(Math.abs(sun.turn));
  const side = sun.turn > 0 ? 'right' : 'left';
  return (
    <RowCard
      leading={<Badge of="white-balance-sunny" />}
      title={
        degrees === 0
          ? t('qibla.sun.towards')
          : t(`qibla.sun.${side}`, {degrees})
      }
      detail={t('qibla.sun.useShadow')}
    />
  );
}
