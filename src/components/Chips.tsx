import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {themed} from '../contexts/ThemeContext';
import {radii, spacing} from '../utils/theme';
import {AppText} from './AppText';
import {layout, Row} from './Layout';
import {Touchable} from './Touchable';

interface Props<T> {
  /** The group's spoken name. */
  label: string;
  options: {value: T; label: string}[];
  selected: T;
  onSelect(value: T): void;
  arrangement?: 'start' | 'centre' | 'scroll';
}

/** A row of pills, of which one is chosen. */
export function Chips<T>({
  label,
  options,
  selected,
  onSelect,
  arrangement = 'start',
}: Props<T>): ReactNode {
  const styles = useStyles();
  const chips = (
    <Row
      role="radiogroup"
      aria-label={label}
      wraps={arrangement !== 'scroll'}
      style={arrangement === 'centre' && layout.centre}>
      {options.map(option => {
        const isChosen = option.value === selected;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onSelect(option.value)}
            style={[layout.centre, styles.chip, isChosen && styles.chosen]}>
            <AppText variant="strong" tone={isChosen ? 'onPrimary' : 'body'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
  return arrangement === 'scroll' ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={layout.gutters}>
      {chips}
    </ScrollView>
  ) : (
    chips
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    chip: {
      minWidth: 52,
      paddingHorizontal: spacing.md,
      borderRadius: radii.pill,
      backgroundColor: colors.control,
    },
    chosen: {backgroundColor: colors.primary},
    strip: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md},
  }),
);
