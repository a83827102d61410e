import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import ImageViewer from 'react-native-image-zoom-viewer';
import {useCore} from '../../contexts/CoreContext';
import {useTheme} from '../../contexts/ThemeContext';
import {Loading} from '../EmptyState';
import {layout} from '../Layout';

interface Props {
  uri: string;
  label: string;
  onError(): void;
}

const noIndicator = (): ReactElement => <View />;

/**
 * The viewer is told the picture's size and draws it with our image view. Left
 * to itself it would fetch the picture anew, which fails offline.
 */
export function ZoomablePicture({uri, label, onError}: Props): ReactNode {
  const {ImageView} = useCore().device.views;
  const {colors} = useTheme();
  const [size, setSize] = useState<{width: number; height: number}>();
  const picture = (
    <ImageView
      uri={uri}
      fit="contain"
      onLoad={size ? undefined : setSize}
      onError={onError}
    />
  );
  return (
    <View accessible role="img" aria-label={label} style={layout.fill}>
      {size ? (
        <ImageViewer
          imageUrls={[{url: uri, ...size}]}
          backgroundColor={colors.stage}
          saveToLocalByLongPress={false}
          renderIndicator={noIndicator}
          renderImage={({style}) => <View style={style}>{picture}</View>}
        />
      ) : (
        <>
          <Loading />
          <View style={StyleSheet.absoluteFill}>{picture}</View>
        </>
      )}
    </View>
  );
}
