import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../components/EmptyState';
import {Footnote} from '../components/Footnote';
import {ZoomablePicture} from '../components/library/ZoomablePicture';
import {Screen} from '../components/Screen';
import type {ScreenProps} from '../types/navigation';

export function ZoomScreen({route}: ScreenProps<'Zoom'>): ReactNode {
  const {t} = useTranslation();
  const {uri, title, description} = route.params;
  const [hasFailed, setFailed] = useState(false);
  return (
    <Screen title={title}>
      {hasFailed || !uri ? (
        <EmptyState
          icon="image-off-outline"
          title={t('zoom.failed')}
          body={t('state.failedBody')}
          action={{label: t('common.retry'), onPress: () => setFailed(false)}}
        />
      ) : (
        <>
          <ZoomablePicture
            uri={uri}
            label={description || title}
            onError={() => setFailed(true)}
          />
          <Footnote>{t('zoom.hint')}</Footnote>
        </>
      )}
    </Screen>
  );
}
