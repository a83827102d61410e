import {useMemo, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {uuid} from '../model/uuid';
import {spacing} from '../utils/theme';
import {Button} from './Button';
import {List, type ListProps} from './List';

/** A fresh object for each jump, so that jumping to the same row scrolls back to it. */
export interface Jump {
  index: number;
}

interface Props<T> extends ListProps<T> {
  jump: Jump;
  earlierLabel: string;
  onEarlier(): void;
}

/**
 * A list that can open at any row. Rows of unknown height cannot be scrolled to
 * without drawing all those above, so it starts there and offers the rest.
 */
export function JumpList<T>({
  items,
  jump,
  earlierLabel,
  onEarlier,
  header,
  ...rest
}: Props<T>): ReactNode {
  const shown = useMemo(() => items.slice(jump.index), [items, jump]);
  const key = useMemo(() => `${jump.index}:${uuid()}`, [jump]);
  const earlier = (
    <Button
      kind="tinted"
      icon="chevron-up"
      label={earlierLabel}
      onPress={onEarlier}
      style={rest.flush && styles.inset}
    />
  );
  return (
    <List
      key={key}
      items={shown}
      header={jump.index > 0 ? earlier : header}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  inset: {marginHorizontal: spacing.md, marginVertical: spacing.sm},
});
