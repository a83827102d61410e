import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {DownloadControl} from '../../hooks/useDownload';
import {sizeText} from '../../model/contentText';
import {DeleteDialog} from '../AppDialog';
import {IconButton} from '../IconButton';

export function DeleteDownloadButton({
  storedBytes = 0,
  remove,
}: DownloadControl): ReactNode {
  const {t} = useTranslation();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('downloads.delete')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <DeleteDialog
          title={`${t('downloads.delete')}?`}
          body={t('downloads.frees', {size: sizeText(storedBytes)})}
          onConfirm={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
