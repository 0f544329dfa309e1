export const colors = {
  background: '#010914',
  surface: '#0A1424',
  surfaceRaised: '#111D2E',
  border: '#1A2D45',
  borderStrong: '#2B4466',
  overlay: 'rgba(1, 9, 20, 0.78)',
  scrim: 'rgba(1, 9, 20, 0.62)',
  text: '#FFFFFF',
  textSecondary: '#C5D0DC',
  textMuted: '#9FB1C7',
  accent: '#2F8CFF',
  accentLight: '#7FB6FF',
  accentTint: 'rgba(47, 140, 255, 0.28)',
  recording: '#FF3B3B',
  success: '#7BC47F',
  warning: '#F5A623',
  danger: '#FF6B6B',
  dangerFill: '#D0021B',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { tile: 12, card: 16, toolbar: 20, sheet: 24, full: 999 };

export const TOUCH_TARGET_SIZE = 48;
export const PANEL_MAX_WIDTH = 420;
/** For text in a fixed-size area, which cannot grow or scroll. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
const CONTENT_MAX_WIDTH = 520;
export const TRANSITION_DURATION_MS = 200;

export const typography = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: '800', color: colors.text },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700', color: colors.text },
  label: { fontSize: 16, lineHeight: 22, fontWeight: '700', color: colors.text },
  body: { fontSize: 16, lineHeight: 22, color: colors.text },
  description: { fontSize: 15, lineHeight: 21, color: colors.textMuted },
  caption: { fontSize: 13, lineHeight: 18, color: colors.textMuted },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 2,
    textTransform: 'uppercase',
    color: colors.accentLight,
  },
  tabular: { fontVariant: ['tabular-nums'] },
};

const hairlineBorder = { borderWidth: 1, borderColor: colors.border };

export const surfaces = {
  card: { ...hairlineBorder, backgroundColor: colors.surface },
  raised: { ...hairlineBorder, backgroundColor: colors.surfaceRaised },
  overlay: { ...hairlineBorder, backgroundColor: colors.overlay },
};

export const layout = {
  fill: { flex: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center' },
  absoluteFill: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
};
