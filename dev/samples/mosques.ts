import {EARTH_RADIUS_M, toDegrees, type Position} from '../../src/model/geo';
import type {Mosque} from '../../src/model/mosque';
import {seededRandom} from './random';

const NAMES = `Al-Amin, Al-Ansar, Al-Barakah, Al-Ehsan, Al-Falah, Al-Firdaus,
  Al-Hidayah, Al-Huda, Al-Ikhlas, Al-Iman, Al-Islah, Al-Istiqamah, Al-Kauthar,
  Al-Makmur, Al-Mawaddah, Al-Muhajirin, Al-Mukminin, Al-Muttaqin, An-Naim,
  An-Nur, Ar-Rahmah, Ar-Rahman, Ar-Raudhah, As-Salam, As-Solihin, At-Taqwa,
  Darul Ehsan, Darussalam, Nurul Hidayah, Nurul Iman, Nurul Islam,
  Nurul Yaqin`.split(/,\s+/);

/** Each of the app's radii, 2, 5 and 10 km, finds more than the one before. */
const DISTANCES_M = [900, 1_900, 3_100, 4_700, 7_400, 9_800];

/** Made-up mosques: the nearest one of every place first, then further out. */
export function mosquesAround(
  places: (Position & {name?: string})[],
  count: number = places.length * DISTANCES_M.length,
): Mosque[] {
  const random = seededRandom(1448);
  const round = (degrees: number): number => Number(degrees.toFixed(5));

  return Array.from({length: count}, (_, index) => {
    const placeIndex = index % places.length;
    const place = places[placeIndex];
    const rank = Math.floor(index / places.length);
    const metres =
      DISTANCES_M[rank % DISTANCES_M.length] * (0.7 + 0.3 * random.next());
    const degrees = toDegrees(metres / EARTH_RADIUS_M);
    const direction = 2 * Math.PI * random.next();
    const name = NAMES[(placeIndex * 7 + rank * 5) % NAMES.length];
    return {
      id: `contoh-${index + 1}`,
      name:
        rank === 0 && place.name
          ? `Masjid Jamek ${place.name}`
          : `${random.pick(['Masjid', 'Surau'])} ${name}`,
      lat: round(place.lat + degrees * Math.cos(direction)),
      lon: round(place.lon + degrees * Math.sin(direction)),
    };
  });
}
