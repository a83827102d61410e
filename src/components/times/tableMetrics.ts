import {PRAYERS, type Prayer} from '../../model/prayerDay';

/** At normal text size: what each column's heading, or "19:19", needs. */
const NEEDS: Record<Prayer | 'date', number> = {
  date: 64,
  imsak: 43,
  subuh: 45,
  syuruk: 48,
  zohor: 43,
  asar: 40,
  maghrib: 56,
  isyak: 45,
};
const TOTAL_NEED = Object.values(NEEDS).reduce((sum, need) => sum + need);
/** Type may shrink this far to spare a narrow phone from scrolling sideways. */
const LEAST_SQUEEZE = 0.83;

export interface TableMetrics {
  scale: number;
  widths: typeof NEEDS;
  rowHeight: number;
  headHeight: number;
  scrollsSideways: boolean;
}

export function measureTable(width: number, textScale: number): TableMetrics {
  const room = width / TOTAL_NEED;
  const scrollsSideways =
    room < textScale * (textScale > 1 ? 1 : LEAST_SQUEEZE);
  const scale = scrollsSideways ? textScale : Math.min(textScale, room);
  const widths = {...NEEDS};
  for (const column of ['date', ...PRAYERS] as const) {
    widths[column] *= Math.max(scale, room);
  }
  return {
    scale,
    widths,
    scrollsSideways,
    rowHeight: Math.round(Math.max(46, 36 * scale + 10)),
    headHeight: Math.round(16 * scale + 24),
  };
}
