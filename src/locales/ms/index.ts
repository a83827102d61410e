import {audio} from './audio';
import {prayer} from './calendar';
import {common} from './common';
import {library} from './library';
import {settings} from './settings';
import {times} from './times';
import {tools} from './tools';

export const ms = {
  prayer,
  ...common,
  ...settings,
  ...times,
  ...tools,
  ...library,
  ...audio,
};
