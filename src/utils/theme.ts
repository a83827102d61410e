const light = {
  background: '#FFFFFF',
  card: '#FFFFFF',
  surface: '#F0FDF4',
  timesCard: '#E1FFD1',
  tint: '#E8F8E8',
  tintBorder: '#B8E6B8',
  control: '#F3F4F6',
  divider: '#ECEEF0',
  primary: '#2E7D32',
  onPrimary: '#FFFFFF',
  /** For rings and outlines. It is too light for text. */
  ring: '#2C9B28',
  headerTop: '#135719',
  headerBottom: '#2E7D32',
  onHeader: '#FFFFFF',
  onHeaderSoft: '#E1FFD1',
  time: '#29476F',
  title: '#242424',
  body: '#464646',
  muted: '#6B7280',
  error: '#DC2626',
  notice: '#FEF3C7',
  onNotice: '#78350F',
  gold: '#E9A912',
  kaaba: '#242424',
  stage: '#0B0F0C',
  backdrop: 'rgba(9, 20, 11, 0.55)',
};
export type Palette = typeof light;
export type Tone = keyof Palette;

const dark: Palette = {
  ...light,
  background: '#0F1511',
  card: '#1A231C',
  surface: '#142018',
  timesCard: '#214023',
  tint: '#1C3420',
  tintBorder: '#2F5533',
  control: '#243027',
  divider: '#243027',
  primary: '#86D68A',
  onPrimary: '#0B2A0E',
  ring: '#5DC459',
  headerTop: '#0A2C0E',
  headerBottom: '#17491C',
  time: '#C2D8F5',
  title: '#F2F5F2',
  body: '#D3DAD4',
  muted: '#A2AEA5',
  error: '#FCA5A5',
  notice: '#3B2F0C',
  onNotice: '#FDE68A',
  kaaba: '#000000',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

export const palettes = {light, dark};
export const spacing = {xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 40};
export const radii = {sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, pill: 999};
export const shadows = {card: '0 1px 6px rgba(16, 40, 20, 0.13)'};

export const TOUCH_SIZE = 44;
/** On a tablet, content keeps to a column this wide. */
export const COLUMN_WIDTH = 680;
