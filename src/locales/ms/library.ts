export const library = {
  search: {
    title: 'Carian',
    field: 'Cari kandungan',
    intro: 'Satu carian untuk semuanya',
    introBody:
      'Soal jawab, doa, buku, glosari dan surah. Apa yang anda taip kekal dalam telefon ini.',
    incomplete:
      'Luar talian. Hanya kandungan yang sudah ada dalam telefon dicari.',
  },
  bookmarks: {
    add: 'Tambah penanda',
    remove: 'Buang penanda',
    removed: 'Penanda dipadam',
    none: 'Belum ada penanda',
    noneBody:
      'Ketik ikon penanda pada soal jawab, doa atau buku untuk menyimpannya di sini.',
    swipe: 'Leret ke kiri untuk memadam.',
  },
  downloads: {
    title: 'Muat turun',
    start: 'Muat turun',
    running: 'Sedang dimuat turun',
    cancel: 'Batalkan muat turun',
    done: 'Telah dimuat turun',
    availableOffline: 'Telah dimuat turun · boleh dimainkan di luar talian',
    outdated: 'Edisi baharu tersedia.',
    failed: 'Muat turun gagal. Semak sambungan Internet anda.',
    storageFull:
      'Storan telefon penuh. Kosongkan sedikit ruang, kemudian cuba lagi.',
    delete: 'Padam muat turun',
    clear: 'Padam semua muat turun',
    frees:
      'Ini mengosongkan {{size}}. Anda boleh memuat turun semula kemudian.',
    take: 'Buku dan surah menggunakan {{size}}.',
    none: 'Tiada buku atau surah dimuat turun.',
  },
  books: {
    pages: '{{pages}} halaman',
    synopsis: 'Sinopsis',
    pageOf: 'Halaman {{page}} daripada {{pages}}',
    leftOff: 'Terakhir dibaca: halaman {{page}}',
    unreadable: 'Buku ini tidak dapat dibuka',
    unreadableBody: 'Kembali, padam muat turunnya dan muat turun semula.',
  },
  qa: {
    search: 'Cari soalan',
    category: 'Kategori',
    updated: 'Dikemas kini {{date}}',
  },
  glossary: {
    title: 'Glosari OKU',
    jump: 'Lompat ke huruf',
    earlier: 'Huruf sebelumnya',
    sign: 'Isyarat',
    signFor: 'Isyarat bagi {{term}}',
    slowDown: 'Perlahankan',
    normalSpeed: 'Kelajuan biasa',
    videoFailed: 'Video tidak dapat dimainkan. Semak sambungan Internet anda.',
  },
  supplications: {
    occasion: 'Ketika',
    transliteration: 'Bacaan rumi',
    translation: 'Maksud',
    source: 'Sumber',
  },
  zoom: {
    enlarge: 'Besarkan gambar {{number}}',
    hint: 'Cubit atau ketik dua kali untuk mengezum.',
    failed: 'Gambar tidak dapat dimuatkan',
  },
  apps: {
    open: 'Buka atau pasang',
  },
};
