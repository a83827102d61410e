import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {version} from '../../app.json';
import {AppMark} from '../components/AppMark';
import {AppText} from '../components/AppText';
import {Column, layout} from '../components/Layout';
import {Paragraphs} from '../components/MixedText';
import {Page} from '../components/Page';
import {RowCard} from '../components/RowCard';
import {Screen} from '../components/Screen';
import {SectionTitle} from '../components/SectionTitle';
import {useSettings} from '../contexts/SettingsContext';
import {useLinks} from '../hooks/useLinks';
import {issuer} from '../model/issuer';

const CREDITS = [
  {
    use: 'quran',
    source: 'Tanzil Project, tanzil.net (CC BY 3.0)',
    url: 'https://tanzil.net',
  },
  {
    use: 'map',
    source: '© OpenStreetMap contributors (ODbL)',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    use: 'towns',
    source: 'GeoNames (CC BY 4.0)',
    url: 'https://www.geonames.org',
  },
  {
    use: 'fonts',
    source: 'Sora, Scheherazade New, Noto Sans (SIL OFL 1.1)',
    url: 'https://openfontlicense.org',
  },
  {
    use: 'icons',
    source: 'Material Design Icons (Apache 2.0)',
    url: 'https://pictogrammers.com',
  },
  {
    use: 'pdf',
    source: 'PDF.js, Mozilla (Apache 2.0)',
    url: 'https://mozilla.github.io/pdf.js/',
  },
] as const;

export function AboutScreen(): ReactNode {
  const {t} = useTranslation();
  const {open} = useLinks();
  return (
    <Screen title={t('about.title')}>
      <Page>
        <Column gap="xs" style={layout.centre}>
          <AppMark size={88} />
          <AppText variant="headline" tone="title">
            {t('common.appName')}
          </AppText>
          <AppText centred>{issuer.name[useSettings().language]}</AppText>
          <AppText variant="detail" tone="muted">
            {t('about.version', {version})}
          </AppText>
        </Column>
        <SectionTitle title={t('about.privacy')} />
        <Paragraphs text={t('about.statement')} />
        <SectionTitle title={t('about.credits')} />
        {CREDITS.map(({use, source, url}) => (
          <RowCard
            key={use}
            title={t(`about.use.${use}`)}
            detail={source}
            onPress={() => open(url)}
          />
        ))}
      </Page>
    </Screen>
  );
}
