import {useMemo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Video} from 'react-native-video';
import type {VideoViewProps} from '../../../types/views';

/** On Android, a sign once seen plays again offline from this cache. */
const CACHE_MB = 100;

export function VideoView({
  uri,
  paused,
  rate,
  onError,
}: VideoViewProps): ReactElement {
  const source = useMemo(
    () => ({uri, bufferConfig: {cacheSizeMB: CACHE_MB}}),
    [uri],
  );
  return (
    <Video
      style={StyleSheet.absoluteFill}
      source={source}
      paused={paused}
      rate={rate}
      onError={onError}
      resizeMode="contain"
      muted
      repeat
      // The Quran or the radio goes on playing beside a sign.
      disableFocus
      disableAudioSessionManagement
      preventsDisplaySleepDuringVideoPlayback={false}
    />
  );
}
