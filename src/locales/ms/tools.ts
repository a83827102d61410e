export const tools = {
  reminders: {
    title: 'Peringatan',
    intro:
      'Pilih waktu yang mahu diingatkan. Peringatan berfungsi tanpa Internet.',
    until:
      'Dijadualkan hingga {{date}}, dan disambung setiap kali anda membuka Serambi.',
    noTimes: 'Tiada waktu solat untuk dijadualkan buat masa ini.',
    onTime: 'Tepat pada waktunya',
    before: '{{minutes}} minit sebelum',
    offsetOf: 'Minit sebelum {{prayer}}',
    blocked: 'Pemberitahuan tidak dibenarkan, jadi peringatan dimatikan.',
    mayBeLate:
      'Peringatan mungkin lewat. Benarkan “Penggera dan peringatan” untuk Serambi.',
    failed: 'Peringatan tidak dapat dijadualkan.',
    test: 'Uji pemberitahuan',
  },
  notice: {
    channel: 'Peringatan waktu solat',
    testTitle: 'Pemberitahuan ujian',
    testBody: 'Beginilah rupa dan bunyi peringatan anda.',
    closingTitle: 'Buka Serambi untuk menyambung peringatan',
    closingBody:
      'Tiada lagi peringatan dijadualkan sehingga anda membuka aplikasi.',
    prayer: {
      due: {
        title: '{{prayer}} {{time}}',
        body: 'Telah masuk waktu {{prayer}}.',
      },
      early: {
        title: '{{minutes}} minit lagi sebelum {{prayer}}',
        body: 'Waktu {{prayer}} akan masuk pada {{time}}.',
      },
    },
    syuruk: {
      due: {
        title: '{{prayer}} {{time}}',
        body: 'Waktu Subuh telah berakhir.',
      },
      early: {
        title: '{{minutes}} minit lagi sebelum Subuh berakhir',
        body: '{{prayer}} pada {{time}}.',
      },
    },
  },
  location: {
    use: 'Guna lokasi saya',
    update: 'Kemas kini lokasi',
    denied:
      'Akses lokasi tidak dibenarkan. Anda masih boleh memilih tempat sendiri.',
    unavailable:
      'Lokasi anda tidak dapat dikesan. Pastikan lokasi telefon dihidupkan, kemudian cuba lagi.',
  },
  direction: {
    n: 'Utara',
    ne: 'Timur laut',
    e: 'Timur',
    se: 'Tenggara',
    s: 'Selatan',
    sw: 'Barat daya',
    w: 'Barat',
    nw: 'Barat laut',
  },
  qibla: {
    fromPosition: 'dari utara · lokasi anda',
    fromZone: 'dari utara · pusat zon {{code}}',
    dial: 'Kompas kiblat',
    aligned: 'Anda menghadap kiblat',
    turn: {
      left: 'Pusing {{degrees}}° ke kiri',
      right: 'Pusing {{degrees}}° ke kanan',
    },
    calibrate:
      'Kompas kurang tepat. Jauhkan telefon daripada logam dan magnet, kemudian gerakkannya dalam bentuk angka 8.',
    noCompass:
      'Telefon ini tiada kompas, jadi rajah ini tidak berpusing. Ukur sudut di atas mengikut arah jam dari utara.',
    sun: {
      left: 'Kiblat {{degrees}}° ke kiri matahari',
      right: 'Kiblat {{degrees}}° ke kanan matahari',
      towards: 'Kiblat searah dengan matahari',
      useShadow:
        'Berdiri dengan bayang-bayang tepat di belakang anda, kemudian pusing. Jangan pandang matahari.',
    },
  },
  mosques: {
    title: 'Masjid Berdekatan',
    radius: 'Jejari carian',
    map: 'Peta masjid dalam lingkungan {{radius}} km',
    fromPosition: 'Dicari dari lokasi anda',
    fromPlace: 'Dicari dari {{origin}}',
    zoneCentre: 'pusat zon {{code}}',
    pickTown: 'Pilih pekan',
    widen: 'Tiada masjid ditemui; luaskan jejari carian',
    noneAtWidest: 'Tiada masjid ditemui; cuba pekan lain',
    searchWithin: 'Cari dalam {{radius}}',
    failed: 'Senarai masjid tidak dapat dimuatkan.',
    straightLine: 'Jarak garis lurus',
    openInMaps: 'Buka dalam peta',
  },
  tasbih: {
    count: 'Kira',
    outOf: 'daripada {{target}}',
    reached: 'Sasaran tercapai',
    capped: 'Had kiraan dicapai',
    target: 'Sasaran',
    custom: 'Tersuai',
    customTitle: 'Sasaran tersuai',
    reset: 'Set semula',
    wasReset: 'Kiraan diset semula',
    saveTitle: 'Simpan sesi',
    editTitle: 'Sunting sesi',
    deleteTitle: 'Padam sesi ini?',
    label: 'Label',
    labelError: 'Masukkan label sepanjang 1 hingga {{max}} aksara.',
    sessions: 'Sesi disimpan',
    sessionDetail: 'Sasaran {{target}} · {{when}}',
    noSessions:
      'Ketik bulatan untuk mengira. Sesi yang anda simpan dipaparkan di sini.',
  },
};
