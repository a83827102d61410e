import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../components/AppText';
import {BookActions} from '../components/library/BookActions';
import {COVER_RATIO} from '../components/library/BookCard';
import {BookmarkButton} from '../components/library/BookmarkButton';
import {DetailScreen} from '../components/library/DetailScreen';
import {Paragraphs} from '../components/MixedText';
import {Page} from '../components/Page';
import {Picture} from '../components/Picture';
import {SectionTitle} from '../components/SectionTitle';
import type {Book} from '../model/content';
import type {ScreenProps} from '../types/navigation';
import {shadows} from '../utils/theme';

const actions = (book: Book): ReactNode => (
  <BookmarkButton kind="book" item={book} />
);

export function BookScreen({route}: ScreenProps<'Book'>): ReactNode {
  const {t} = useTranslation();
  return (
    <DetailScreen
      kind="books"
      id={route.params.id}
      title={t('section.Books')}
      actions={actions}>
      {book => (
        <Page>
          <Picture
            uri={book.thumbUrl || book.coverUrl}
            ratio={COVER_RATIO}
            style={styles.cover}
          />
          <View>
            <AppText role="heading" variant="headline" tone="title" centred>
              {book.title}
            </AppText>
            <AppText variant="detail" tone="muted" centred>
              {t('books.pages', {pages: book.pages})}
            </AppText>
          </View>
          <BookActions book={book} />
          {book.synopsis !== '' && <SectionTitle title={t('books.synopsis')} />}
          <Paragraphs text={book.synopsis} />
        </Page>
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  cover: {width: 170, alignSelf: 'center', boxShadow: shadows.card},
});
