import {storeContext} from './storeContext';

export const [SettingsProvider, useSettings] = storeContext(
  'Settings',
  core => core.personal.settings,
);
