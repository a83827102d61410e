import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {themed} from '../contexts/ThemeContext';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {radii, spacing} from '../utils/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {layout} from './Layout';
import {Touchable} from './Touchable';

export interface Action {
  label: string;
  onPress(): void;
}

interface Props {
  icon: IconName;
  message: string;
  action?: Action;
}

/** An amber note on something that needs the user's attention. */
export function Hint({icon, message, action}: Props): ReactNode {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View role="alert" aria-live="polite" style={styles.hint}>
      <Icon name={icon} size={20} tone="onNotice" />
      <View style={layout.fill}>
        <AppText variant="detail" tone="onNotice">
          {message}
        </AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="label" tone="onNotice" style={styles.link}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    hint: {
      flexDirection: 'row',
      gap: spacing.sm,
      padding: 12,
      borderRadius: radii.lg,
      backgroundColor: colors.notice,
    },
    action: {
      alignSelf: 'flex-start',
      justifyContent: 'center',
      marginBottom: -10,
    },
    link: {textDecorationLine: 'underline'},
  }),
);
