import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {themed} from '../contexts/ThemeContext';
import {usePastDayText} from '../hooks/useDateText';
import {radii} from '../utils/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {layout, Row} from './Layout';
import {Touchable} from './Touchable';

interface Props {
  fetchedAt?: number;
  onRetry(): void;
}

export function OfflineBadge({fetchedAt, onRetry}: Props): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const pastDay = usePastDayText();
  return (
    <Touchable
      accessibilityHint={t('common.retry')}
      onPress={() => onRetry()}
      style={[layout.centre, layout.gutters]}>
      <Row style={styles.badge}>
        <Icon name="cloud-off-outline" size={16} tone="onNotice" />
        <AppText variant="caption" tone="onNotice" style={layout.shrink}>
          {fetchedAt
            ? t('common.offlineSince', {when: pastDay(fetchedAt)})
            : t('common.offline')}
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    badge: {
      maxWidth: '100%',
      marginVertical: 4,
      paddingHorizontal: 12,
      paddingVertical: 5,
      borderRadius: radii.lg,
      backgroundColor: colors.notice,
    },
  }),
);
