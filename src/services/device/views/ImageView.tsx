import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import FastImage from 'react-native-fast-image';
import type {ImageViewProps} from '../../../types/views';

export function ImageView({
  uri,
  fit,
  onLoad,
  onError,
}: ImageViewProps): ReactElement {
  return (
    <FastImage
      style={StyleSheet.absoluteFill}
      source={{uri}}
      resizeMode={fit}
      onLoad={({nativeEvent: {width, height}}) => onLoad?.({width, height})}
      onError={onError}
    />
  );
}
