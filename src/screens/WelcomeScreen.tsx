import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppMark} from '../components/AppMark';
import {RowCard} from '../components/RowCard';
import {LanguageSwitch} from '../components/settings/LanguageControls';
import {Screen} from '../components/Screen';
import {ZoneChooser} from '../components/zones/ZoneChooser';
import {useChoosePlace} from '../hooks/usePlace';

/** The first launch. Once a zone is saved, the navigator shows Home in its place. */
export function WelcomeScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen title={t('zones.title')} actions={<LanguageSwitch />}>
      <ZoneChooser
        onPick={useChoosePlace(false)}
        intro={
          <RowCard
            kind="tinted"
            leading={<AppMark size={52} />}
            title={t('zones.welcome')}
            detail={t('zones.welcomeBody')}
          />
        }
      />
    </Screen>
  );
}
