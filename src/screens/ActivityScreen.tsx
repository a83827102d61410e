import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../components/AppText';
import {Column} from '../components/Layout';
import {DetailScreen} from '../components/library/DetailScreen';
import {Paragraphs} from '../components/MixedText';
import {Page} from '../components/Page';
import {Picture} from '../components/Picture';
import {Touchable} from '../components/Touchable';
import {useDateText} from '../hooks/useDateText';
import {dateOf} from '../model/contentOrder';
import type {ScreenProps} from '../types/navigation';

export function ActivityScreen({
  navigation,
  route,
}: ScreenProps<'Activity'>): ReactNode {
  const {t} = useTranslation();
  const text = useDateText();
  return (
    <DetailScreen
      kind="activities"
      id={route.params.id}
      title={t('section.Activities')}>
      {({title, date, body, imageUrls}) => {
        const [lead, ...gallery] = imageUrls.map((uri, index) => (
          <Touchable
            key={index}
            aria-label={t('zoom.enlarge', {number: index + 1})}
            onPress={() => navigation.navigate('Zoom', {uri, title})}>
            <Picture uri={uri} ratio={16 / 9} />
          </Touchable>
        ));
        return (
          <Page>
            {lead}
            <Column gap="xs">
              <AppText variant="tag" tone="primary">
                {text.fullDate(dateOf(date))}
              </AppText>
              <AppText role="heading" variant="headline" tone="title">
                {title}
              </AppText>
            </Column>
            <Paragraphs text={body} />
            {gallery}
          </Page>
        );
      }}
    </DetailScreen>
  );
}
