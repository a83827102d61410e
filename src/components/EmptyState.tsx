import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {themed} from '../contexts/ThemeContext';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {radii, spacing} from '../utils/theme';
import {AppText} from './AppText';
import {Button} from './Button';
import type {Action} from './Hint';
import {Icon, type IconName} from './Icon';
import {Column, layout} from './Layout';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  body?: string;
  action?: Action;
}

export function EmptyState({icon, title, body, action}: Props): ReactNode {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <Column aria-live="polite" style={[layout.centre, styles.state]}>
      <View style={[layout.centre, styles.disc]}>
        <Icon name={icon} size={36} />
      </View>
      <AppText variant="subtitle" tone="title" centred>
        {title}
      </AppText>
      {body && (
        <AppText variant="detail" centred>
          {body}
        </AppText>
      )}
      {action && (
        <Button
          label={action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        />
      )}
    </Column>
  );
}

export function Loading(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={[layout.centre, styles.state]}>
      <ActivityIndicator aria-label={t('common.loading')} size={32} />
    </View>
  );
}

export function NoMatches(): ReactNode {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('common.noMatches')}
      body={t('common.noMatchesBody')}
    />
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    state: {
      flexGrow: 1,
      paddingVertical: spacing.lg,
      paddingHorizontal: spacing.md,
    },
    disc: {
      width: 76,
      height: 76,
      marginBottom: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: colors.tint,
    },
    action: {marginTop: spacing.sm, paddingHorizontal: spacing.lg},
  }),
);
