import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useLinks} from '../../hooks/useLinks';
import type {AppEntry} from '../../model/content';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Card} from '../Card';
import {layout, Row} from '../Layout';
import {Picture} from '../Picture';

export function AppCard({app}: {app: AppEntry}): ReactNode {
  const {t} = useTranslation();
  const {platform, open} = useLinks();
  const storeUrl = (platform === 'ios' && app.iosStoreUrl) || app.storeUrl;
  return (
    <Card>
      <Row gap="md">
        <Picture
          uri={app.thumbUrl || app.iconUrl}
          ratio={1}
          style={styles.icon}
        />
        <AppText
          role="heading"
          variant="subtitle"
          tone="title"
          style={layout.fill}>
          {app.name}
        </AppText>
      </Row>
      <AppText variant="detail">{app.description}</AppText>
      {storeUrl !== '' && (
        <Button
          kind="tinted"
          icon="open-in-new"
          label={t('apps.open')}
          aria-label={`${t('apps.open')}: ${app.name}`}
          onPress={() => open(storeUrl)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({icon: {width: 56}});
