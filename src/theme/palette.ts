/** What a colour means: `positive` is paid or profit, `special` a proforma or childcare leave. */
export type Tone = 'neutral' | 'primary' | 'positive' | 'negative' | 'warning' | 'info' | 'special';

export interface Palette {
  page: string;
  card: string;
  divider: string;
  text: string;
  muted: string;
  outline: string;
  /** Text on a fill of any tone's `text` colour. */
  onTone: string;
  band: string;
  onBand: string;
  onBandMuted: string;
  /** The groove of a segmented bar, and its chosen segment. */
  track: string;
  thumb: string;
  counter: string;
  onCounter: string;
  floating: string;
  floatingRing: string;
  onFloating: string;
  scrim: string;
  tones: Record<Tone, { text: string; tint: string }>;
}

const inBothModes = {
  outline: '#6B7280',
  onBand: '#FFFFFF',
  onBandMuted: '#E0F2F1',
  counter: '#B91C1C',
  onCounter: '#FFFFFF',
  floating: '#1F2937',
  floatingRing: '#10B981',
  onFloating: '#FFFFFF',
};

export const lightPalette: Palette = {
  ...inBothModes,
  page: '#F9FAFB',
  card: '#FFFFFF',
  divider: '#E5E7EB',
  text: '#111827',
  muted: '#4B5563',
  onTone: '#FFFFFF',
  band: '#00695C',
  track: '#E5E7EB',
  thumb: '#FFFFFF',
  scrim: 'rgba(17, 24, 39, 0.5)',
  tones: {
    neutral: { text: '#4B5563', tint: '#EEF0F3' },
    primary: { text: '#00796B', tint: '#E0F2F1' },
    positive: { text: '#065F46', tint: '#D1FAE5' },
    negative: { text: '#B91C1C', tint: '#FEE2E2' },
    warning: { text: '#92400E', tint: '#FEF3C7' },
    info: { text: '#1D4ED8', tint: '#DBEAFE' },
    special: { text: '#6D28D9', tint: '#EDE9FE' },
  },
};

export const darkPalette: Palette = {
  ...inBothModes,
  page: '#111827',
  card: '#1F2937',
  divider: '#374151',
  text: '#F9FAFB',
  muted: '#9CA3AF',
  onTone: '#111827',
  band: '#004D40',
  track: '#2B3646',
  thumb: '#123B38',
  scrim: 'rgba(0, 0, 0, 0.65)',
  tones: {
    neutral: { text: '#D1D5DB', tint: '#2B3646' },
    primary: { text: '#4DB6AC', tint: '#123B38' },
    positive: { text: '#6EE7B7', tint: '#113D31' },
    negative: { text: '#FCA5A5', tint: '#4A2228' },
    warning: { text: '#FCD34D', tint: '#42321A' },
    info: { text: '#93C5FD', tint: '#1C3358' },
    special: { text: '#C4B5FD', tint: '#352B5E' },
  },
};

export const logoColors = { ground: '#00796B', leftHalf: '#FFFFFF', rightHalf: '#B2DFDB' };
