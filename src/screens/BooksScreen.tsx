import type {ReactNode} from 'react';
import {BookCard} from '../components/library/BookCard';
import {FeedScreen} from '../components/library/FeedScreen';

export function BooksScreen(): ReactNode {
  return (
    <FeedScreen kind="books" section="Books" cellWidth={130}>
      {book => <BookCard book={book} />}
    </FeedScreen>
  );
}
