const LATITUDE = 'lat latitude latitud';
const LONGITUDE = 'lon lng long longitude longitud';
const ZONE = 'zone zon zonecode kodzon code kod';

/** What people and e-Solat call each field, besides its own name. */
const OTHER_NAMES: Record<string, string> = {
  code: ZONE,
  zoneCode: ZONE,
  state: 'negeri',
  name: 'nama',
  centreLat: `${LATITUDE} centerlat centrelatitude latitudpusat`,
  centreLon: `${LONGITUDE} centerlon centrelongitude longitudpusat`,
  lat: LATITUDE,
  lon: LONGITUDE,
  validFrom: 'sahdari sahmulai berkuatkuasa berkuatkuasadari tarikhmula',
  validTo: 'validuntil sahhingga sahsehingga berkuatkuasahingga tarikhtamat',
  date: 'tarikh tarikhmiladi tarikhmasihi miladi masihi gregorian gregoriandate',
  hijri: 'hijrah hijriah tarikhhijri tarikhhijrah hijridate',
  subuh: 'fajr fajar suboh',
  syuruk: 'sunrise syuruq shuruq terbit',
  dhuha: 'duha',
  zohor: 'dhuhr zuhr zuhur zohur',
  asar: 'asr',
  maghrib: 'magrib',
  isyak: 'isha isya',
  title: 'tajuk judul',
  synopsis: 'sinopsis',
  coverUrl: 'cover kulit kulitbuku',
  pdfUrl: 'pdf failpdf',
  pages: 'halaman mukasurat bilanganhalaman',
  category: 'kategori',
  question: 'soalan',
  answer: 'jawapan',
  updatedAt: 'updated dikemaskini tarikhkemaskini',
  term: 'istilah',
  meaning: 'maksud makna erti',
  mediaUrl: 'media isyarat',
  mediaDescription: 'keteranganmedia keteranganisyarat',
  occasion: 'ketika situasi keadaan',
  arabic: 'arab teksarab',
  transliteration: 'transliterasi rumi',
  translation: 'terjemahan',
  source: 'sumber',
  number: 'nombor',
  nameAr: 'arabicname namaarab',
  nameLatin: 'latinname namarumi',
  verses: 'ayat bilanganayat',
  audioUrl: 'audio',
  reciter: 'qari',
  translator: 'penterjemah',
  imageUrl: 'image picture gambar imej',
  imageUrls: 'image images pictures gambar imej',
  publishedAt: 'published diterbitkan tarikhterbit',
  description: 'keterangan penerangan huraian',
  body: 'kandungan isi',
  iconUrl: 'icon ikon',
  storeUrl: 'storelink pautan pautankedai',
  iosStoreUrl: 'iosstorelink pautanios',
  dayOfWeek: 'day weekday hari',
  start: 'starttime mula masamula',
  end: 'endtime tamat masatamat',
  streamUrl: 'stream strim siaran pautansiaran',
};

/** Columns that the phone or the service fills in, or that only count rows. */
const NEEDLESS = /^(localpath|fetchedat|distancem|thumburl|day|hari|bil|no|)$/;

/** `Waktu Subuh (pagi)` gives `subuh`. */
const plain = (heading: string): string =>
  heading.toLowerCase().replace(/^waktu\b|\(.*\)|[^\p{L}\d]/gu, '');

export const isNeedless = (heading: string): boolean =>
  NEEDLESS.test(plain(heading));

/** Tells which of `fields` a heading means, in Malay or English and any case. */
export function headingMatcher(
  fields: string[],
  ownNames: Record<string, string> = {},
): (heading: string) => string | undefined {
  const known = new Map(
    fields.flatMap(field =>
      [plain(field), OTHER_NAMES[field], ownNames[field]]
        .flatMap(names => names?.split(' ') ?? [])
        .map(name => [name, field] as const),
    ),
  );
  return heading => known.get(plain(heading));
}
