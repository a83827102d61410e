import 'i18next';
import type {ms} from '../locales/ms';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof ms};
  }
}
