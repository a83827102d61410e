export const settings = {
  settings: {
    zone: 'Zon waktu solat',
    language: 'Bahasa',
    timeFormat: 'Format masa',
    hours12: '12 jam',
    hours24: '24 jam',
    textSize: 'Saiz teks',
    hijriOffset: 'Pelarasan Hijrah (hari)',
    hijriOffsetNote:
      'Hanya mengubah tarikh yang dipaparkan. Puasa dan hari kebesaran tetap mengikut tarikh rasmi.',
    officialDate: 'Tarikh rasmi',
  },
  about: {
    title: 'Tentang Serambi',
    summary: 'Versi, privasi dan penghargaan',
    version: 'Versi {{version}}',
    privacy: 'Privasi',
    statement:
      'Serambi tidak mengumpul data anda. Tiada akaun, iklan, analitik atau penjejakan.\nTetapan, penanda, kiraan tasbih, carian dan muat turun anda kekal dalam telefon ini.\nAplikasi ini hanya menghubungi perkhidmatan kandungan dan siaran radio penerbit, melalui sambungan yang disulitkan. Untuk mencari masjid, kedudukan dibundarkan kepada kira-kira 1 km sebelum dihantar, dan tidak direkodkan. Lokasi tepat anda tidak pernah meninggalkan telefon.',
    credits: 'Penghargaan',
    use: {
      quran: 'Teks Al-Quran',
      map: 'Peta dan pusat zon',
      towns: 'Nama dan kedudukan pekan',
      fonts: 'Fon',
      icons: 'Ikon',
      pdf: 'Pemapar PDF',
    },
  },
};
