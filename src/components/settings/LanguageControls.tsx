import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSettings} from '../../contexts/SettingsContext';
import {useChangeSettings} from '../../hooks/useChangeSettings';
import type {Language} from '../../model/fields';
import {Button} from '../Button';
import {Chips} from '../Chips';

/** Each in its own language, for someone who cannot read the other. */
const OPTIONS: {value: Language; label: string; short: string}[] = [
  {value: 'ms', label: 'Bahasa Melayu', short: 'BM'},
  {value: 'en', label: 'English', short: 'EN'},
];

export function LanguageChips(): ReactNode {
  const {t} = useTranslation();
  const change = useChangeSettings();
  return (
    <Chips
      label={t('settings.language')}
      options={OPTIONS}
      selected={useSettings().language}
      onSelect={language => change({language})}
    />
  );
}

/** One button, small enough for a header, that turns to the other language. */
export function LanguageSwitch(): ReactNode {
  const {language} = useSettings();
  const change = useChangeSettings();
  const [other] = OPTIONS.filter(({value}) => value !== language);
  return (
    <Button
      kind="tinted"
      label={other.short}
      aria-label={other.label}
      onPress={() => change({language: other.value})}
    />
  );
}
