import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {MissingContent} from '../components/ContentGate';
import {SurahReader} from '../components/quran/SurahReader';
import {Screen} from '../components/Screen';
import {useContent} from '../hooks/useContent';
import type {ScreenProps} from '../types/navigation';

export function SurahScreen({route}: ScreenProps<'Surah'>): ReactNode {
  const {t} = useTranslation();
  const {number, verse = 1} = route.params;
  const result = useContent('surahs', {refetchOnMount: false});
  const surah = result.items?.find(each => each.number === number);
  return result.items && surah ? (
    <SurahReader surahs={result.items} first={surah} firstVerse={verse} />
  ) : (
    <Screen title={t('section.Surahs')}>
      <MissingContent result={result} whenEmpty="gone" />
    </Screen>
  );
}
