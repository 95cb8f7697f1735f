export type ColorScheme = 'light' | 'dark';
export type Tone = 'neutral' | 'accent' | 'good' | 'info' | 'warning' | 'bad';

export interface Theme {
  scheme: ColorScheme;
  page: string;
  card: string;
  field: string;
  border: string;
  text: string;
  muted: string;
  accent: string;
  onAccent: string;
  progress: string;
  backdrop: string;
  switchThumb: string;
  /** A text colour, and the tint on which it keeps a contrast of 4.5. */
  tones: Record<Tone, { text: string; tint: string }>;
}

export const BRAND_COLORS = { accent: '#05E6F2', onAccent: '#04282B' };

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    ...BRAND_COLORS,
    scheme: 'light',
    page: '#F9F9F9',
    card: '#FFFFFF',
    field: '#F0F2F4',
    border: '#E5E7EB',
    text: '#111827',
    muted: '#5B6472',
    progress: '#0097A3',
    backdrop: '#11182780',
    switchThumb: '#FFFFFF',
    tones: {
      neutral: { text: '#5B6472', tint: '#F0F2F4' },
      accent: { text: '#00707A', tint: '#D9FAFC' },
      good: { text: '#166534', tint: '#DCFCE7' },
      info: { text: '#1E40AF', tint: '#DBEAFE' },
      warning: { text: '#92400E', tint: '#FEF3C7' },
      bad: { text: '#B91C1C', tint: '#FEE2E2' },
    },
  },
  dark: {
    ...BRAND_COLORS,
    scheme: 'dark',
    page: '#121212',
    card: '#1A1A1E',
    field: '#26262B',
    border: '#303036',
    text: '#F4F4F5',
    muted: '#A1A1AA',
    progress: '#05E6F2',
    backdrop: '#000000B3',
    switchThumb: '#FFFFFF',
    tones: {
      neutral: { text: '#A1A1AA', tint: '#26262B' },
      accent: { text: '#5EEAF4', tint: '#0B3A3E' },
      good: { text: '#86EFAC', tint: '#12351F' },
      info: { text: '#93C5FD', tint: '#172B57' },
      warning: { text: '#FCD34D', tint: '#422A0A' },
      bad: { text: '#FCA5A5', tint: '#451515' },
    },
  },
};
