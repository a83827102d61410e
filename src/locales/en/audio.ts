import type {audio as malay} from '../ms/audio';

export const audio: typeof malay = {
  player: {
    play: 'Play',
    pause: 'Pause',
    stop: 'Stop',
    repeat: 'Repeat',
    position: 'Playback position',
    status: {
      playing: 'Playing',
      buffering: 'Connecting',
      paused: 'Paused',
      failed: 'Could not play',
    },
  },
  quran: {
    search: 'Search surahs',
    verseCount: '{{verses}} verses',
    continue: 'Continue reading',
    surahVerse: '{{surah}}, verse {{verse}}',
    previous: 'Previous surah',
    next: 'Next surah',
    translation: 'Translation',
    noTranslation: 'No English translation is published yet.',
    jump: 'Go to a verse',
    go: 'Go',
    verseNumber: 'Verse number (1–{{max}})',
    earlier: 'Earlier verses',
    markVerse: 'Verse {{verse}}. Mark as last read',
    lastRead: 'Verse {{verse}}, last read',
    unplayable:
      'The recitation could not be played. Go online, or download this surah to hear it offline.',
    textCredit: 'Text: {{name}}',
    translator: 'Translation: {{name}}',
    reciter: 'Reciter: {{name}}',
  },
  radio: {
    live: 'Live radio',
    onNow: 'On now',
    next: 'Next: {{title}}, {{day}} {{time}}',
    schedule: 'Schedule',
    day: 'Day',
    noneThatDay: 'No programmes are scheduled for this day.',
    unavailable: 'Stream unavailable',
  },
};
