import type {ReactElement, ReactNode} from 'react';
import {FlatList, StyleSheet, View, type FlatListProps} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import {usePullToRefresh} from '../hooks/usePullToRefresh';
import {spacing} from '../utils/theme';
import {layout} from './Layout';

const GAP = 12;

export interface ListProps<T> extends Omit<
  FlatListProps<T>,
  'data' | 'renderItem' | 'onRefresh' | 'children'
> {
  items: readonly T[];
  keyOf(item: NoInfer<T>, index: number): string;
  children(item: T, index: number): ReactNode;
  header?: ReactElement;
  onRefresh?(): Promise<unknown>;
  /** Makes it a grid of cells at least this wide at normal text size. */
  cellWidth?: number;
  /** Rows run from edge to edge, with no gap. */
  flush?: boolean;
}

/** The virtualised body of a list screen. */
export function List<T>({
  items,
  keyOf,
  children,
  header,
  onRefresh,
  cellWidth,
  flush,
  ...rest
}: ListProps<T>): ReactNode {
  const {width, scale} = useTheme();
  const room = width - 2 * spacing.md + GAP;
  const columns = cellWidth
    ? Math.max(1, Math.floor(room / (cellWidth * Math.max(1, scale) + GAP)))
    : 1;
  const cell = [
    !flush && styles.spaced,
    columns > 1 && {width: room / columns - GAP},
  ];
  return (
    <FlatList
      key={columns}
      tabIndex={0}
      data={items}
      keyExtractor={keyOf}
      renderItem={({item, index}) => (
        <View testID="row" style={cell}>
          {children(item, index)}
        </View>
      )}
      numColumns={columns}
      columnWrapperStyle={columns > 1 ? styles.columns : undefined}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={!flush && styles.spaced}
      refreshControl={usePullToRefresh(onRefresh)}
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      initialNumToRender={cellWidth ? 3 : 8}
      contentContainerStyle={[layout.column, !flush && layout.page]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  spaced: {paddingBottom: GAP},
  columns: {gap: GAP},
});
