import {useState, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useCore} from '../contexts/CoreContext';
import {themed} from '../contexts/ThemeContext';
import {radii} from '../utils/theme';
import {Icon} from './Icon';
import {layout} from './Layout';

interface Props {
  uri?: string;
  /** Width over height. */
  ratio: number;
  fit?: 'cover' | 'contain';
  /** Without one, screen readers pass over the picture. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** Keeps its place while loading, and when the picture is missing or broken. */
export function Picture({
  uri,
  ratio,
  fit = 'cover',
  label,
  style,
}: Props): ReactNode {
  const {ImageView} = useCore().device.views;
  const styles = useStyles();
  const [brokenUri, setBrokenUri] = useState<string>();
  return (
    <View
      role="img"
      accessible={Boolean(label)}
      aria-label={label}
      aria-hidden={!label}
      style={[layout.centre, styles.frame, {aspectRatio: ratio}, style]}>
      {uri && uri !== brokenUri ? (
        <View style={StyleSheet.absoluteFill}>
          <ImageView uri={uri} fit={fit} onError={() => setBrokenUri(uri)} />
        </View>
      ) : (
        <Icon name="image-outline" size={28} tone="ring" />
      )}
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    frame: {
      overflow: 'hidden',
      borderRadius: radii.md,
      backgroundColor: colors.tint,
    },
  }),
);
