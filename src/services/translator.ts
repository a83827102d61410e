import {createInstance, type i18n} from 'i18next';
import {en} from '../locales/en';
import {ms} from '../locales/ms';
import type {Settings} from '../model/settings';
import type {Store} from './store';

/** Follows the language setting, on screen and in the background alike. */
export function createTranslator(settings: Store<Settings>): i18n {
  const translator = createInstance({
    resources: {ms: {translation: ms}, en: {translation: en}},
    lng: settings.get().language,
    fallbackLng: 'ms',
    initAsync: false,
    // Nothing here is rendered as HTML.
    interpolation: {escapeValue: false},
  });
  translator.init();
  settings.subscribe(() => {
    const {language} = settings.get();
    if (language !== translator.language) {
      translator.changeLanguage(language);
    }
  });
  return translator;
}
