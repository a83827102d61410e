import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ProgressBar} from 'react-native-paper';
import type {DownloadControl} from '../../hooks/useDownload';
import {radii} from '../../utils/theme';
import {AppText} from '../AppText';
import {Hint} from '../Hint';
import {IconButton} from '../IconButton';
import {Column, layout, Row} from '../Layout';

/** A download's progress with a way to cancel, why it failed, or that it is outdated. */
export function DownloadStatus({
  job,
  isOutdated,
  start,
  cancel,
}: DownloadControl): ReactNode {
  const {t} = useTranslation();
  if (!job) {
    return (
      isOutdated && (
        <Hint
          icon="update"
          message={t('downloads.outdated')}
          action={{label: t('downloads.start'), onPress: start}}
        />
      )
    );
  }
  if (job.status !== 'running') {
    return (
      <Hint
        icon="alert-outline"
        message={t(`downloads.${job.status}`)}
        action={{label: t('common.retry'), onPress: start}}
      />
    );
  }
  const {progress} = job;
  return (
    <Row gap="md">
      <Column style={layout.fill}>
        <AppText variant="detail">
          {t('downloads.running')}{' '}
          {progress !== undefined && `${Math.floor(progress * 100)}%`}
        </AppText>
        <View style={styles.bar}>
          <ProgressBar
            aria-label={t('downloads.running')}
            progress={progress}
            indeterminate={progress === undefined}
            style={styles.bar}
          />
        </View>
      </Column>
      <IconButton icon="close" label={t('downloads.cancel')} onPress={cancel} />
    </Row>
  );
}

const styles = StyleSheet.create({bar: {height: 6, borderRadius: radii.pill}});
