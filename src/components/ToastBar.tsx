import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Portal, Snackbar} from 'react-native-paper';
import {useStore} from '../contexts/storeContext';
import {useToast} from '../contexts/ToastContext';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {uuid} from '../model/uuid';
import {radii} from '../utils/theme';
import {AppText} from './AppText';
import {layout, Row} from './Layout';
import {TextButton} from './TextButton';

export function ToastBar(): ReactNode {
  const {t} = useTranslation();
  const store = useToast();
  const toast = useStore(store);
  // Each toast gets its full time, and a place above any open dialog.
  const key = useMemo(() => toast && uuid(), [toast]);
  useAnnouncement(toast?.message);
  const close = (): void => store.set(undefined);
  return (
    toast && (
      <Portal key={key}>
        <Snackbar
          visible
          onDismiss={close}
          style={styles.bar}
          wrapperStyle={[layout.column, styles.aboveTabs]}>
          <Row wraps style={layout.apart}>
            <AppText variant="detail" tone="background" style={layout.shrink}>
              {toast.message}
            </AppText>
            {toast.onUndo && (
              <TextButton
                label={t('common.undo')}
                tone="tintBorder"
                style={styles.undo}
                onPress={() => {
                  close();
                  toast.onUndo?.();
                }}
              />
            )}
          </Row>
        </Snackbar>
      </Portal>
    )
  );
}

const styles = StyleSheet.create({
  bar: {borderRadius: radii.md},
  aboveTabs: {bottom: 68},
  undo: {marginVertical: -12},
});
