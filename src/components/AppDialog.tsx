import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Modal} from 'react-native-paper';
import {themed} from '../contexts/ThemeContext';
import {radii, spacing} from '../utils/theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {DialogPortal} from './DialogHost';
import {layout, Row} from './Layout';

interface Props {
  title: string;
  body?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Then a stray tap outside does not close it. */
  holdsTyping?: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** A rounded dialog that asks for a yes or no. It is open while it is rendered. */
export function AppDialog({
  title,
  body,
  confirmLabel,
  isDestructive,
  holdsTyping,
  onConfirm,
  onClose,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <DialogPortal>
      <Modal
        visible
        dismissable={!holdsTyping}
        dismissableBackButton
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={styles.dialog}>
        <ScrollView
          role="dialog"
          aria-modal
          aria-label={title}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title" tone="title">
            {title}
          </AppText>
          {body && <AppText>{body}</AppText>}
          {children}
          <Row wraps>
            <Button
              kind="tinted"
              label={t('common.cancel')}
              onPress={onClose}
              style={layout.grow}
            />
            <Button
              kind={isDestructive ? 'danger' : 'filled'}
              label={confirmLabel}
              onPress={onConfirm}
              style={layout.grow}
            />
          </Row>
        </ScrollView>
      </Modal>
    </DialogPortal>
  );
}

/** Asks before something is deleted, and closes either way. */
export function DeleteDialog({
  onConfirm,
  ...rest
}: Omit<Props, 'confirmLabel'>): ReactNode {
  const {t} = useTranslation();
  return (
    <AppDialog
      isDestructive
      confirmLabel={t('common.delete')}
      onConfirm={() => {
        onConfirm();
        rest.onClose();
      }}
      {...rest}
    />
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    dialog: {
      alignSelf: 'center',
      width: '90%',
      maxWidth: 420,
      maxHeight: '92%',
      borderRadius: radii.xxl,
      backgroundColor: colors.card,
    },
    content: {padding: 20, gap: spacing.md},
  }),
);
