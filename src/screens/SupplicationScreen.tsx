import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../components/AppText';
import {Card} from '../components/Card';
import {Column} from '../components/Layout';
import {BookmarkButton} from '../components/library/BookmarkButton';
import {DetailScreen} from '../components/library/DetailScreen';
import {Page} from '../components/Page';
import {ShareButton} from '../components/ShareButton';
import type {Supplication} from '../model/content';
import {titleOf} from '../model/contentText';
import type {ScreenProps} from '../types/navigation';

const PARTS = ['transliteration', 'translation', 'source'] as const;

const actions = (item: Supplication): ReactNode => (
  <>
    <ShareButton
      paragraphs={[
        titleOf(item),
        item.arabic,
        ...PARTS.map(part => item[part]),
      ]}
    />
    <BookmarkButton kind="supplication" item={item} />
  </>
);

export function SupplicationScreen({
  route,
}: ScreenProps<'Supplication'>): ReactNode {
  const {t} = useTranslation();
  return (
    <DetailScreen
      kind="supplications"
      id={route.params.id}
      title={t('section.Supplications')}
      actions={actions}>
      {item => (
        <Page>
          <Column gap="xs">
            {item.title ? (
              <AppText variant="tag" tone="primary">
                {item.occasion}
              </AppText>
            ) : null}
            <AppText role="heading" variant="headline" tone="title">
              {titleOf(item)}
            </AppText>
          </Column>
          <Card kind="tinted">
            <AppText
              selectable
              variant="arabic"
              tone="title"
              accessibilityLanguage="ar">
              {item.arabic}
            </AppText>
          </Card>
          {PARTS.filter(part => item[part]).map(part => (
            <Column key={part} gap="xs">
              <AppText role="heading" variant="label" tone="primary">
                {t(`supplications.${part}`)}
              </AppText>
              <AppText
                selectable
                variant={part === 'transliteration' ? part : 'body'}>
                {item[part]}
              </AppText>
            </Column>
          ))}
        </Page>
      )}
    </DetailScreen>
  );
}
