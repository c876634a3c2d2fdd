/** The dial is cream in both palettes, so that the black qibla needle is visible. */
const SHARED_COLORS = {
  next: '#FFA630',
  onNext: '#2A1A04',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  dialFace: '#F7F1DF',
  dialRim: '#D5A574',
  dialPattern: '#DDD0AC',
  dialText: '#4A2F10',
  northNeedle: '#B02318',
  southNeedle: '#9C8F68',
  qiblaNeedle: '#000000',
  gold: '#E3B94F',
};

export const PALETTES = {
  dark: {
    ...SHARED_COLORS,
    page: '#06382F',
    card: '#03241F',
    line: '#1C5245',
    text: '#FBE3A4',
    secondary: '#D5A574',
    selected: '#43C478',
    onSelected: '#03241F',
    mark: '#2F8CFF',
    holiday: '#FF9A8B',
    error: '#FF9A8B',
    notice: '#3A2A15',
    accent: '#FBE3A4',
    onAccent: '#03241F',
  },
  light: {
    ...SHARED_COLORS,
    page: '#F7F1DF',
    card: '#EBE1C5',
    line: '#D6C8A2',
    text: '#4A2F10',
    secondary: '#6E5530',
    selected: '#1B7A43',
    onSelected: '#FFFFFF',
    mark: '#1565D8',
    holiday: '#B02318',
    error: '#B02318',
    notice: '#FBE6C3',
    accent: '#4A2F10',
    onAccent: '#F7F1DF',
  },
};
export const PALETTE_NAMES = Object.keys(PALETTES);

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { button: 8, row: 10, card: 15, pill: 999 };

export const HEADER_HEIGHT = 64;
export const MIN_TOUCH_SIZE = 44;
export const NARROW_SCREEN_WIDTH = 360;

export const FONT_FAMILY = { regular: 'Vazirmatn_400Regular', bold: 'Vazirmatn_700Bold' };
export const LINE_HEIGHT_RATIO = 1.55;

export const MAX_FONT_SCALE = 2;
/** Above this font scale, or above 1 on a narrow screen, side-by-side layouts stack vertically. */
export const LARGE_FONT_SCALE = 1.15;

/** `maxScale` caps the system font scale for text that is already large or has a fixed width. */
export const TEXT_VARIANTS = {
  caption: { fontSize: 12 },
  label: { fontSize: 14 },
  body: { fontSize: 16 },
  subtitle: { fontSize: 18, maxScale: 1.7 },
  title: { fontSize: 20, maxScale: 1.5 },
  heading: { fontSize: 24, maxScale: 1.4 },
  display: { fontSize: 28, maxScale: 1.3 },
  displayLarge: { fontSize: 44, maxScale: 1 },
  header: { fontSize: 18, maxScale: 1.2 },
  gridPrimary: { fontSize: 18, maxScale: 1.6 },
  gridSecondary: { fontSize: 12, maxScale: 1.6 },
  compact: { fontSize: 14, maxScale: 1.3 },
  fixedCaption: { fontSize: 12, maxScale: 1 },
  dialCardinal: { fontSize: 16, maxScale: 1 },
};
