import {useEffect} from 'react';
import {useCore} from '../contexts/CoreContext';
import {usePlayerState} from '../contexts/PlayerContext';
import type {Surah} from '../model/content';
import {
  isSounding,
  neighbour,
  type PlayerState,
  type PlayerStatus,
} from '../services/audio/player';

export interface Recitation {
  /** Of this surah: stopped while anything else plays. */
  status: PlayerStatus;
  repeats: boolean;
  toggle(): void;
  toggleRepeat(): void;
  previous?(): void;
  next?(): void;
}

const numberIn = ({sound}: PlayerState): number | undefined =>
  sound?.kind === 'surah' ? sound.surah.number : undefined;

/** The player as one surah's screen sees it. `show` turns the screen to another. */
export function useRecitation(
  surah: Surah,
  surahs: Surah[],
  show: (number: number) => void,
): Recitation {
  const {player} = useCore();
  const state = usePlayerState();
  const isLoaded = numberIn(state) === surah.number;
  const status = isLoaded ? state.status : 'stopped';

  // The screen follows its recitation, also when the lock screen skips.
  useEffect(() => {
    const follow = (): void => {
      const number = numberIn(player.state.get());
      if (number && number !== surah.number) {
        show(number);
      }
    };
    return isLoaded ? player.state.subscribe(follow) : undefined;
  }, [player, isLoaded, surah.number, show]);

  function stepper(step: 1 | -1): (() => void) | undefined {
    const other = neighbour(surahs, surah, step);
    return (
      other &&
      (() => (isSounding(status) ? player.skip(step) : show(other.number)))
    );
  }

  return {
    status,
    repeats: state.repeats,
    toggleRepeat: player.toggleRepeat,
    previous: stepper(-1),
    next: stepper(1),
    toggle() {
      if (!isLoaded) {
        player.play({kind: 'surah', surah, surahs});
      } else if (isSounding(status)) {
        player.pause();
      } else {
        player.resume();
      }
    },
  };
}
