import type {Linking, Share} from 'react-native';
import type {Links} from '../../types/device';
import type {PhonePlatform} from './platform';

export function createLinks(
  linking: typeof Linking,
  sharing: typeof Share,
  platform: PhonePlatform,
): Links {
  return {
    platform,
    open: url => linking.openURL(url),
    async share(message) {
      await sharing.share({message});
    },
  };
}
