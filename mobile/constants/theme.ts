export const COLORS = {
  navy: '#11224e',
  navyDeep: '#0a1430',
  navyRaised: '#33426a',
  navyTint: '#b4c0de',
  text: '#11224e',
  textSecondary: '#5b6478',
  textOnDark: '#ffffff',
  textOnDarkSecondary: '#c3cbe0',
  accent: '#f87b1b',
  accentText: '#b4480a',
  accentTint: '#fff4ec',
  accentSelected: '#ffe2cb',
  accentBorder: '#fbbd8d',
  accentMuted: '#fba55f',
  background: '#f2f2f7',
  surface: '#ffffff',
  input: '#f3f4f6',
  divider: '#e5e7eb',
  border: '#d1d5db',
  switchTrack: '#8a92a6',
  pass: '#15803d',
  passTint: '#ecfdf3',
  alter: '#fbbf24',
  alterText: '#92400e',
  alterTint: '#fef3c7',
  reject: '#c62828',
  rejectTint: '#fef2f2',
  rejectMuted: '#f3c7c7',
  backdrop: 'rgba(10, 20, 48, 0.55)',
  black: '#000000',
  /** Android's gesture handlers do not hit-test a view whose background is fully transparent. */
  touchBarrier: '#00000001',
  transparent: 'transparent',
} as const;

/** A text color with the background on which it keeps a contrast of 4.5:1. */
export const TONES = {
  neutral: { text: COLORS.text, background: COLORS.input },
  accent: { text: COLORS.accentText, background: COLORS.accentTint },
  pass: { text: COLORS.pass, background: COLORS.passTint },
  alter: { text: COLORS.alterText, background: COLORS.alterTint },
  reject: { text: COLORS.reject, background: COLORS.rejectTint },
} as const;
export type Tone = keyof typeof TONES;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { control: 12, card: 16, sheet: 20, pill: 999 } as const;
export const FONT_SIZES = {
  caption: 12,
  label: 14,
  body: 16,
  title: 18,
  heading: 24,
  display: 32,
} as const;
export const SHADOWS = {
  card: '0 1px 3px rgba(17, 34, 78, 0.08)',
  raised: '0 8px 24px rgba(17, 34, 78, 0.18)',
} as const;

export const TOUCH_TARGET_SIZE = 48;
export const BUTTON_HEIGHT = 56;
export const TABLET_MIN_WIDTH = 768;
/** The width of a single column of content on a tablet. */
export const MAX_COLUMN_WIDTH = 560;
