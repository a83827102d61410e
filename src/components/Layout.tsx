import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {COLUMN_WIDTH, spacing} from '../utils/theme';

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
}

/** Side by side, centred on one line. */
export function Row({
  gap = 'sm',
  wraps,
  style,
  ...rest
}: Props & {wraps?: boolean}): ReactNode {
  return (
    <View
      style={[layout.row, wraps && layout.wraps, {gap: spacing[gap]}, style]}
      {...rest}
    />
  );
}

/** One above another. */
export function Column({gap = 'sm', style, ...rest}: Props): ReactNode {
  return <View style={[{gap: spacing[gap]}, style]} {...rest} />;
}

export const layout = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wraps: {flexWrap: 'wrap'},
  apart: {justifyContent: 'space-between'},
  fill: {flex: 1},
  grow: {flexGrow: 1},
  shrink: {flexShrink: 1},
  centre: {alignItems: 'center', justifyContent: 'center'},
  column: {width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center'},
  gutters: {paddingHorizontal: spacing.md},
  page: {padding: spacing.md, flexGrow: 1},
});
