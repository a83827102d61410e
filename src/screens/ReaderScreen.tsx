import type {ReactNode} from 'react';
import {BookReader} from '../components/library/BookReader';
import {Screen} from '../components/Screen';
import type {ScreenProps} from '../types/navigation';

export function ReaderScreen({route}: ScreenProps<'Reader'>): ReactNode {
  const {book} = route.params;
  return (
    <Screen title={book.title}>
      <BookReader book={book} />
    </Screen>
  );
}
