import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useBookDownload} from '../../hooks/useDownload';
import {useReading} from '../../hooks/useReading';
import type {Book} from '../../model/content';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Column, layout, Row} from '../Layout';
import {DeleteDownloadButton} from './DeleteDownloadButton';
import {DownloadStatus} from './DownloadStatus';

export function BookActions({book}: {book: Book}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const download = useBookDownload(book);
  const page = useReading('book', book.id)?.position;
  const isStored = download.storedBytes !== undefined;
  return (
    <Column>
      {isStored ? (
        <Row>
          <Button
            icon="book-open-variant"
            label={t('common.open')}
            onPress={() => navigation.navigate('Reader', {book})}
            style={layout.fill}
          />
          <DeleteDownloadButton {...download} />
        </Row>
      ) : (
        !download.job && (
          <Button
            icon="download"
            label={t('downloads.start')}
            onPress={download.start}
          />
        )
      )}
      <DownloadStatus {...download} />
      {isStored && page !== undefined && (
        <AppText variant="detail" tone="muted" centred>
          {t('books.leftOff', {page})}
        </AppText>
      )}
    </Column>
  );
}
