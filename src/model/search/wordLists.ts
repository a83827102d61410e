const wordsIn = (text: string): string[] => text.trim().split(/\s+/);

/** Words that say nothing of a question's subject, in Malay and English. */
export const FILLER_WORDS = wordsIn(`
  ada adakah adalah akan al apa apabila apakah assalamualaikum atau bagaimana
  bagaimanakah bagi bahawa berapa berapakah berkaitan berkenaan bertanya bila
  bilakah boleh bolehkah dalam dan dari daripada dengan di dia harap ia ialah
  ingin ini itu jika juga kami ke kenapa kepada kerana kita macam maka mana
  mengapa mengenai mereka mohon nak ni oleh pada pencerahan penjelasan persoalan
  pertanyaan saya sebagai sekiranya seperti siapa siapakah soalan tak tanya telah
  tentang tersebut tetapi tidak tu untuk yang
  a about an and are at be can do does for how i if in is it may my of on or
  should the to what when where who why with
`);

/** Words that only look affixed: masalah is not masa with -lah. */
export const UNAFFIXED_WORDS = wordsIn(`
  belang berapa berhala berikan berita kecuali kelapa keluar kemas kepala
  makalah masalah memang menang menantu mengada mengadakan mereka pening penting
  perang perkara perlahan pertama selama sekali sekarang tangan terang
`);

/** Shorter roots than four letters are taken for chance, but for these. */
export const SHORT_ROOTS = wordsIn(
  'air cas cat doa had hak ibu isi sah tua uji',
);

/** One meaning a line, where no rule leads from one word to the other. */
export const SYNONYMS = `
  solat sembahyang salat
  qada ganti
  zohor zuhur
  maghrib magrib
  jumaat jumat
  jemaah jamaah
  jamak jama
  rukuk ruku
  tarawih terawih
  azan adhan
  zikir dhikr
  selawat salawat
  quran alquran
  hadis hadith
  hadas hadath
  fiqah fiqh fikah
  sedekah sadaqah derma
  aidilfitri eidulfitri
  aidiladha eiduladha
  makkah mekah
  haji hajj
  nikah kahwin
  cerai talak
  iddah idah edah
  haid period
  junub janabah
  hamil bunting
  wanita perempuan
  bapa ayah
  ibu emak
  jenazah mayat
  wang duit
`
  .trim()
  .split('\n')
  .map(wordsIn);
