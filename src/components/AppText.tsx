import type {ReactNode} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import type {Tone} from '../utils/theme';
import {typeAt, type Variant} from '../utils/typography';

export interface AppTextProps extends TextProps {
  variant?: Variant;
  tone?: Tone;
  centred?: boolean;
  /** For text that has to fit a fixed shape. */
  maxScale?: number;
}

export function AppText({
  variant = 'body',
  tone = 'body',
  centred,
  maxScale = Infinity,
  style,
  ...rest
}: AppTextProps): ReactNode {
  const {colors, scale} = useTheme();
  return (
    <Text
      // The theme's scale already includes the system's.
      allowFontScaling={false}
      style={[
        typeAt(variant, Math.min(scale, maxScale)),
        {color: colors[tone]},
        variant === 'arabic' && styles.arabic,
        centred && styles.centred,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  centred: {textAlign: 'center'},
  arabic: {textAlign: 'right', writingDirection: 'rtl', paddingHorizontal: 4},
});
