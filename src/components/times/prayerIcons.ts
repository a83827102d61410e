import type {DayTime} from '../../model/prayerDay';
import type {IconName} from '../Icon';

export const prayerIcons: Record<DayTime, IconName> = {
  imsak: 'star-four-points-outline',
  subuh: 'weather-sunset-up',
  syuruk: 'weather-sunset',
  dhuha: 'weather-sunny',
  zohor: 'white-balance-sunny',
  asar: 'weather-partly-cloudy',
  maghrib: 'weather-sunset-down',
  isyak: 'weather-night',
};
