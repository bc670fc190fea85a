import type { TextStyle } from 'react-native';

/** A status colour. Each tone has a foreground and a tint with a contrast of at least 4.5. */
export type Tone = 'blue' | 'green' | 'amber' | 'red' | 'grey' | 'violet';

export type ForegroundColor = 'primary' | 'secondary' | 'muted' | 'white' | Tone;

export interface Theme {
  page: string;
  card: string;
  inset: string;
  divider: string;
  fieldBorder: string;
  /** Focus borders, switches and progress bars. Not for text. */
  accent: string;
  backdrop: string;
  foreground: Record<ForegroundColor, string>;
  tint: Record<Tone, string>;
}

export const THEMES: Record<'light' | 'dark', Theme> = {
  light: {
    page: '#F5F7FB',
    card: '#FFFFFF',
    inset: '#EEF2F7',
    divider: '#E2E8F0',
    fieldBorder: '#8593A8',
    accent: '#2563EB',
    backdrop: 'rgba(15, 23, 42, 0.5)',
    foreground: {
      primary: '#0F172A',
      secondary: '#475569',
      muted: '#5B6B82',
      white: '#FFFFFF',
      blue: '#1D4ED8',
      green: '#166534',
      amber: '#92400E',
      red: '#B91C1C',
      grey: '#475569',
      violet: '#6D28D9',
    },
    tint: {
      blue: '#DBEAFE',
      green: '#DCFCE7',
      amber: '#FEF3C7',
      red: '#FEE2E2',
      grey: '#E8EDF4',
      violet: '#EDE9FE',
    },
  },
  dark: {
    page: '#0B1120',
    card: '#151C2C',
    inset: '#1E2740',
    divider: '#26304A',
    fieldBorder: '#64748B',
    accent: '#3B82F6',
    backdrop: 'rgba(0, 0, 0, 0.6)',
    foreground: {
      primary: '#F1F5F9',
      secondary: '#CBD5E1',
      muted: '#94A3B8',
      white: '#FFFFFF',
      blue: '#93C5FD',
      green: '#4ADE80',
      amber: '#FBBF24',
      red: '#F87171',
      grey: '#CBD5E1',
      violet: '#C4B5FD',
    },
    tint: {
      blue: '#1E3A8A',
      green: '#14331F',
      amber: '#3A2A08',
      red: '#3B1416',
      grey: '#26304A',
      violet: '#2E1F5E',
    },
  },
};

/** Colours that are the same in both themes. */
export const FIXED_COLORS = {
  brand: '#2563EB',
  brandDark: '#1D4ED8',
  brandDarkest: '#1E3A8A',
  greenOnBrand: '#86EFAC',
  amberOnBrand: '#FCD34D',
  badge: '#DC2626',
  white: '#FFFFFF',
  black: '#000000',
  /** Background of a control that lies over the camera preview or a photo. */
  scrim: 'rgba(0, 0, 0, 0.65)',
  scrimBorder: 'rgba(255, 255, 255, 0.35)',
  /** Shows in place of the camera preview while the camera is off. */
  viewfinder: '#252B36',
} as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const RADIUS = { control: 12, card: 16, sheet: 24, round: 999 } as const;

export const SIZE = { tile: 44, touchTarget: 48, mainButton: 56, row: 66 } as const;

export const SHADOW = {
  card: '0 1px 3px rgba(15, 23, 42, 0.05)',
  floating: '0 8px 24px rgba(15, 23, 42, 0.18)',
} as const;

/** Centres content and limits its width on tablets. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

export const TYPOGRAPHY = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.5 },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '600', letterSpacing: -0.2 },
  subheading: { fontSize: 16, lineHeight: 22, fontWeight: '600', letterSpacing: -0.1 },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  overline: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '600',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  chip: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '600', letterSpacing: -0.1 },
} as const satisfies Record<string, TextStyle>;
