import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../components/AppText';
import {DetailScreen} from '../components/library/DetailScreen';
import {SignMedia} from '../components/library/SignMedia';
import {Paragraphs} from '../components/MixedText';
import {Page} from '../components/Page';
import {SectionTitle} from '../components/SectionTitle';
import type {ScreenProps} from '../types/navigation';

export function TermScreen({route}: ScreenProps<'Term'>): ReactNode {
  const {t} = useTranslation();
  return (
    <DetailScreen
      kind="glossary"
      id={route.params.id}
      title={t('glossary.title')}>
      {entry => (
        <Page>
          <AppText role="heading" variant="headline" tone="title">
            {entry.term}
          </AppText>
          <Paragraphs text={entry.meaning} />
          {entry.mediaUrl || entry.mediaDescription ? (
            <SectionTitle title={t('glossary.sign')} />
          ) : null}
          {entry.mediaUrl !== '' && <SignMedia {...entry} />}
          <Paragraphs text={entry.mediaDescription ?? ''} />
        </Page>
      )}
    </DetailScreen>
  );
}
