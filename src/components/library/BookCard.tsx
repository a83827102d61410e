import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useBookDownload} from '../../hooks/useDownload';
import type {Book} from '../../model/content';
import {PictureCard} from '../PictureCard';

export const COVER_RATIO = 2 / 3;

export function BookCard({book}: {book: Book}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {storedBytes} = useBookDownload(book);
  return (
    <PictureCard
      uri={book.thumbUrl || book.coverUrl}
      ratio={COVER_RATIO}
      title={book.title}
      detail={
        storedBytes
          ? t('downloads.done')
          : t('books.pages', {pages: book.pages})
      }
      onPress={() => navigation.navigate('Book', {id: book.id})}
    />
  );
}
