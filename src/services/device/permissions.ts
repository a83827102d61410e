import type Library from 'react-native-permissions';
import type {PermissionStatus} from 'react-native-permissions';
import type {Permissions} from '../../types/device';
import type {PhonePlatform} from './platform';

/**
 * `isChannelBlocked` is there because Android lets a user switch off the
 * reminders' channel while the permission itself stays granted.
 */
export function createPermissions(
  library: typeof Library,
  platform: PhonePlatform,
  isChannelBlocked: () => Promise<boolean>,
): Permissions {
  const {ANDROID, IOS} = library.PERMISSIONS;
  // Android wants both asked together, and the user may give only the coarse one.
  const location =
    platform === 'ios'
      ? [IOS.LOCATION_WHEN_IN_USE]
      : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];

  const canLocate = (statuses: Record<string, PermissionStatus>) =>
    Object.values(statuses).includes('granted');

  const canNotify = async ({status}: {status: PermissionStatus}) =>
    status === 'granted' && !(await isChannelBlocked());

  return {
    isGranted: name =>
      name === 'location'
        ? library.checkMultiple(location).then(canLocate)
        : library.checkNotifications().then(canNotify),
    request: name =>
      name === 'location'
        ? library.requestMultiple(location).then(canLocate)
        : library.requestNotifications(['alert', 'sound']).then(canNotify),
    openSettings: name =>
      library.openSettings(name === 'location' ? 'application' : name),
  };
}
