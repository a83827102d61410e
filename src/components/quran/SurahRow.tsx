import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../../contexts/ThemeContext';
import {useSurahDownload} from '../../hooks/useDownload';
import type {Surah} from '../../model/content';
import {AppText} from '../AppText';
import {Badge} from '../Badge';
import {RowCard} from '../RowCard';

export function SurahRow({surah}: {surah: Surah}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isCramped} = useTheme();
  const {job, storedBytes} = useSurahDownload(surah);
  const download =
    job?.status === 'running'
      ? t('downloads.running')
      : storedBytes && t('downloads.done');
  return (
    <RowCard
      leading={<Badge of={surah.number} />}
      title={surah.nameLatin}
      detail={[
        surah.meaning,
        t('quran.verseCount', {verses: surah.verses}),
        download,
      ]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        !isCramped && (
          <AppText
            aria-hidden
            variant="arabicInline"
            tone="primary"
            maxScale={1.1}>
            {surah.nameAr}
          </AppText>
        )
      }
      onPress={() => navigation.navigate('Surah', {number: surah.number})}
    />
  );
}
