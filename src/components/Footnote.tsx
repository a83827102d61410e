import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../utils/theme';
import {AppText} from './AppText';

/** A quiet line under a view that fills the screen. */
export function Footnote({children}: PropsWithChildren): ReactNode {
  return (
    <AppText variant="caption" tone="muted" centred style={styles.note}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({note: {padding: spacing.sm}});
