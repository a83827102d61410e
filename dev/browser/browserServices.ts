import type {Services} from '../../src/types/services';
import {isLocalAddress} from '../localAddress';
import {createAudioEngine} from './standIns/audio';
import {clock} from './standIns/clock';
import {compass} from './standIns/compass';
import {haptics, links} from './standIns/feedback';
import {files} from './standIns/files';
import {createNotifier} from './standIns/notifier';
import {locator, permissions} from './standIns/permissions';
import {storage} from './standIns/storage';
import {views} from './standIns/views';

export const browserServices = (baseUrl: string): Services => ({
  content: {baseUrl, allowsPlain: isLocalAddress},
  storage,
  clock,
  permissions,
  locator,
  compass,
  notifier: createNotifier(),
  audio: createAudioEngine(baseUrl),
  files,
  haptics,
  links,
  views,
});
