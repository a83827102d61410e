import {storeContext} from './storeContext';

export const [PlayerProvider, usePlayerState] = storeContext(
  'Player',
  core => core.player.state,
);
