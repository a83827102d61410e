import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSettings} from '../contexts/SettingsContext';
import {useLinks} from '../hooks/useLinks';
import {issuer} from '../model/issuer';
import {IconButton} from './IconButton';

/** Shares paragraphs as plain text, signed with where they came from. */
export function ShareButton({
  paragraphs,
}: {
  paragraphs: (string | undefined)[];
}): ReactNode {
  const {t} = useTranslation();
  const {share} = useLinks();
  const signature = `${t('common.appName')} · ${issuer.name[useSettings().language]}`;
  return (
    <IconButton
      icon="share-variant-outline"
      label={t('common.share')}
      onPress={() =>
        share([...paragraphs, signature].filter(Boolean).join('\n\n'))
      }
    />
  );
}
