import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {usePullToRefresh} from '../hooks/usePullToRefresh';
import {spacing} from '../utils/theme';
import {layout} from './Layout';

interface Props {
  onRefresh?(): Promise<unknown>;
}

/** The scrolling body of a screen that is not a list. */
export function Page({
  onRefresh,
  children,
}: PropsWithChildren<Props>): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={[layout.column, layout.page, styles.spaced]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({spaced: {gap: spacing.md}});
