import type {ComponentType} from 'react';
import {AppRegistry} from 'react-native';
import TrackPlayer from 'react-native-track-player';
import {name} from '../../../app.json';
import type {Services} from '../../types/services';
import {refillReminders} from '../upkeep';
import {playbackService} from './audio';

/** Tells the system what to run: the screens, and two background tasks. */
export function registerApp(
  App: ComponentType<{services: Services}>,
  services: Services,
): void {
  const Root = () => <App services={services} />;
  AppRegistry.registerComponent(name, () => Root);
  TrackPlayer.registerPlaybackService(() => playbackService);
  services.notifier.onBackgroundDelivery(() => refillReminders(services));
}
