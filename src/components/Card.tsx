import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {themed} from '../contexts/ThemeContext';
import {radii, shadows, spacing} from '../utils/theme';
import {Touchable} from './Touchable';

export interface CardProps extends Pick<
  ViewProps,
  'style' | 'children' | 'aria-label'
> {
  kind?: 'raised' | 'tinted';
  onPress?(): void;
}

export function Card({
  kind = 'raised',
  style,
  onPress,
  ...rest
}: CardProps): ReactNode {
  const styles = useStyles();
  const look = [styles.card, styles[kind], style];
  return onPress ? (
    <Touchable style={look} onPress={onPress} {...rest} />
  ) : (
    <View style={look} {...rest} />
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    card: {padding: spacing.md, gap: spacing.sm},
    raised: {
      borderRadius: radii.lg,
      backgroundColor: colors.card,
      boxShadow: shadows.card,
    },
    tinted: {
      borderRadius: radii.xxl,
      borderWidth: 1.5,
      borderColor: colors.tintBorder,
      backgroundColor: colors.tint,
    },
  }),
);
