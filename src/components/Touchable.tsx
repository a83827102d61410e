import type {ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {TOUCH_SIZE} from '../utils/theme';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Anything that can be tapped: thumb-sized, and it shows the press. */
export function Touchable({style, ...rest}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE},
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.4},
});
