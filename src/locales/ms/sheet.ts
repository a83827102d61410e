export const sheet = {
  title: 'Waktu Solat',
  zone: 'Zon',
  date: 'Tarikh',
  hijri: 'Hijrah',
  print: 'Cetak',
  fast: 'Imsak dan berbuka puasa',
  issuedBy: 'Diterbitkan oleh',
  clockNote: 'Waktu Malaysia (UTC+8). Syuruk ialah akhir waktu Subuh.',
  moonNote:
    'Awal Ramadan, Syawal dan Zulhijah tertakluk pada pengumuman rasmi.',
  unknownZone: {
    title: 'Zon ini tidak ditemui',
    advice: 'Semak pautan, atau buka jadual ini semula dari aplikasi Serambi.',
  },
  unpublished: {
    title: 'Waktu bulan ini belum diterbitkan',
    advice: 'Cuba pautan ini lagi apabila bulan itu semakin hampir.',
  },
  recalled: {
    title: 'Waktu bulan ini telah ditarik balik',
    advice:
      'Jangan gunakan salinan yang telah dicetak. Jadual yang betul akan dipaparkan di sini setelah diterbitkan.',
  },
};
