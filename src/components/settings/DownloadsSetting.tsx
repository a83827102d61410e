import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useCore} from '../../contexts/CoreContext';
import {useStore} from '../../contexts/storeContext';
import {useAttempt} from '../../hooks/useAttempt';
import {sizeText} from '../../model/contentText';
import {DeleteDialog} from '../AppDialog';
import {Button} from '../Button';
import {SettingCard} from './SettingCard';

export function DownloadsSetting(): ReactNode {
  const {t} = useTranslation();
  const {downloads} = useCore();
  const attempt = useAttempt();
  const files = useStore(downloads.stored);
  const [isAsking, setAsking] = useState(false);
  const size = sizeText(files.reduce((sum, {bytes}) => sum + bytes, 0));
  return (
    <SettingCard
      icon="download"
      title={t('downloads.title')}
      note={
        files.length > 0 ? t('downloads.take', {size}) : t('downloads.none')
      }>
      <Button
        kind="tinted"
        icon="trash-can-outline"
        label={t('downloads.clear')}
        disabled={files.length === 0}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <DeleteDialog
          title={`${t('downloads.clear')}?`}
          body={t('downloads.frees', {size})}
          onConfirm={() => attempt(downloads.clear())}
          onClose={() => setAsking(false)}
        />
      )}
    </SettingCard>
  );
}
