import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {themed, useTheme} from '../contexts/ThemeContext';
import {radii, spacing} from '../utils/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {layout} from './Layout';

/** A pale green square that holds an icon or a number. */
export function Badge({of}: {of: IconName | number}): ReactNode {
  const styles = useStyles();
  if (useTheme().isCramped && typeof of !== 'number') {
    return null;
  }
  return (
    <View style={[layout.centre, styles.badge]}>
      {typeof of === 'number' ? (
        <AppText variant="label" tone="primary">
          {of}
        </AppText>
      ) : (
        <Icon name={of} />
      )}
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    badge: {
      minWidth: 40,
      minHeight: 40,
      padding: spacing.xs,
      borderRadius: radii.md,
      backgroundColor: colors.tint,
    },
  }),
);
