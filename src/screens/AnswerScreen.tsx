import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../components/AppText';
import {Card} from '../components/Card';
import {BookmarkButton} from '../components/library/BookmarkButton';
import {DetailScreen} from '../components/library/DetailScreen';
import {List} from '../components/List';
import {MixedText} from '../components/MixedText';
import {ShareButton} from '../components/ShareButton';
import {useDateText} from '../hooks/useDateText';
import type {QA} from '../model/content';
import {dateOf} from '../model/contentOrder';
import {paragraphsOf} from '../model/paragraphs';
import type {ScreenProps} from '../types/navigation';

const actions = (item: QA): ReactNode => (
  <>
    <ShareButton paragraphs={[item.question, item.answer]} />
    <BookmarkButton kind="qa" item={item} />
  </>
);

export function AnswerScreen({route}: ScreenProps<'Answer'>): ReactNode {
  const {t} = useTranslation();
  const text = useDateText();
  return (
    <DetailScreen
      kind="qa"
      id={route.params.id}
      title={t('section.Questions')}
      actions={actions}>
      {({category, question, answer, updatedAt}) => (
        <List
          items={paragraphsOf(answer)}
          keyOf={(_, index) => String(index)}
          header={
            <Card kind="tinted">
              <AppText variant="tag" tone="primary">
                {category}
              </AppText>
              <AppText role="heading" variant="title" tone="title">
                {question}
              </AppText>
              <AppText variant="caption">
                {t('qa.updated', {date: text.date(dateOf(updatedAt))})}
              </AppText>
            </Card>
          }>
          {paragraph => <MixedText paragraph={paragraph} />}
        </List>
      )}
    </DetailScreen>
  );
}
