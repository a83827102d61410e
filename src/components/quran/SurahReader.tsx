import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSurahDownload} from '../../hooks/useDownload';
import {useMarkReading} from '../../hooks/useReading';
import {useRecitation} from '../../hooks/useRecitation';
import type {Surah} from '../../model/content';
import {typedVerseSchema} from '../../model/reading';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import type {Jump} from '../JumpList';
import {layout} from '../Layout';
import {DeleteDownloadButton} from '../library/DeleteDownloadButton';
import {DownloadStatus} from '../library/DownloadStatus';
import {MiniPlayer} from '../player/MiniPlayer';
import {PromptDialog} from '../PromptDialog';
import {Screen} from '../Screen';
import {Toolbar} from '../Toolbar';
import {RecitationControls} from './RecitationControls';
import {VerseList} from './VerseList';

interface Props {
  surahs: Surah[];
  first: Surah;
  firstVerse: number;
}

export function SurahReader({surahs, first, firstVerse}: Props): ReactNode {
  const {t} = useTranslation();
  const [number, setNumber] = useState(first.number);
  const [jump, setJump] = useState<Jump>({index: firstVerse - 1});
  const [isAsking, setAsking] = useState(false);
  const show = useCallback((other: number) => {
    setNumber(other);
    setJump({index: 0});
  }, []);
  const surah = surahs.find(each => each.number === number) ?? first;
  const recitation = useRecitation(surah, surahs, show);
  const download = useSurahDownload(surah);
  const mark = useMarkReading('surah', String(number));
  const isStored = download.storedBytes !== undefined;

  const actions = (
    <>
      <IconButton
        icon="format-list-numbered"
        label={t('quran.jump')}
        onPress={() => setAsking(true)}
      />
      {isStored ? (
        <DeleteDownloadButton {...download} />
      ) : (
        <IconButton
          icon="download"
          label={t('downloads.start')}
          onPress={download.start}
        />
      )}
    </>
  );
  return (
    <Screen title={surah.nameLatin} actions={actions} showsPlayer>
      {(download.job || isStored) && (
        <Toolbar>
          <DownloadStatus {...download} />
          {isStored && (
            <AppText variant="caption" tone="primary" centred>
              {t('downloads.availableOffline')}
            </AppText>
          )}
        </Toolbar>
      )}
      <View style={layout.fill}>
        <VerseList key={number} surah={surah} jump={jump} onJump={setJump} />
      </View>
      {recitation.status === 'stopped' && <MiniPlayer />}
      <RecitationControls {...recitation} />
      {isAsking && (
        <PromptDialog
          title={t('quran.jump')}
          label={t('quran.verseNumber', {max: surah.verses})}
          confirmLabel={t('quran.go')}
          inputMode="numeric"
          schema={typedVerseSchema(surah.verses)}
          error={t('common.numberError', {max: surah.verses})}
          onClose={() => setAsking(false)}
          onSubmit={verse => {
            setJump({index: verse - 1});
            mark(verse);
          }}
        />
      )}
    </Screen>
  );
}
