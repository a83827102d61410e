import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCore} from '../../contexts/CoreContext';
import {useMarkReading, useReading} from '../../hooks/useReading';
import type {Book} from '../../model/content';
import {bookDownload} from '../../services/downloads/downloadables';
import {EmptyState, Loading} from '../EmptyState';
import {Footnote} from '../Footnote';
import {layout} from '../Layout';

/** Shows a downloaded book from the page last read. */
export function BookReader({book}: {book: Book}): ReactNode {
  const {t} = useTranslation();
  const {downloads, device} = useCore();
  const page = useReading('book', book.id)?.position ?? 1;
  const markPage = useMarkReading('book', book.id);
  const [startPage] = useState(page);
  const [pageCount, setPageCount] = useState<number>();
  const [file, setFile] = useState<{uri?: string}>();
  const {key} = bookDownload(book);

  useEffect(() => {
    downloads.uriOf(key).then(
      uri => setFile({uri}),
      () => setFile({}),
    );
  }, [downloads, key]);

  if (!file) {
    return <Loading />;
  }
  if (!file.uri) {
    return (
      <EmptyState
        icon="file-alert-outline"
        title={t('books.unreadable')}
        body={t('books.unreadableBody')}
      />
    );
  }
  return (
    <>
      <View style={layout.fill}>
        <device.views.PdfView
          uri={file.uri}
          title={book.title}
          startPage={startPage}
          onError={() => setFile({})}
          onPage={(shown, count) => {
            markPage(shown);
            setPageCount(count);
          }}
        />
        {!pageCount && (
          <View style={StyleSheet.absoluteFill}>
            <Loading />
          </View>
        )}
      </View>
      <Footnote>
        {t('books.pageOf', {page, pages: pageCount ?? book.pages})}
      </Footnote>
    </>
  );
}
