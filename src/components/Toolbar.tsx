import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../utils/theme';
import {Column, layout} from './Layout';

/** Controls that stay put between the header and a list. */
export function Toolbar({children}: PropsWithChildren): ReactNode {
  return (
    <Column style={[layout.column, layout.gutters, styles.bar]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {paddingTop: 12, paddingBottom: spacing.xs},
});
