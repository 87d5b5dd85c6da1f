export type Tone = 'neutral' | 'brand' | 'success' | 'warning' | 'danger';

export interface Palette {
  screen: string;
  card: string;
  bar: string;
  inset: string;
  divider: string;
  outline: string;
  strong: string;
  body: string;
  caption: string;
  tones: Record<Tone, { text: string; tint: string }>;
}

/** Fills and borders that are the same in both themes. */
export const solidColors = {
  neutral: '#6b7280',
  brand: '#5e61ee',
  success: '#059669',
  warning: '#d97706',
  danger: '#dc2626',
  onSolid: '#ffffff',
  bolt: '#fde047',
  brandOutline: 'rgba(94, 97, 238, 0.25)',
  scrim: 'rgba(10, 11, 20, 0.6)',
} as const;

export const lightPalette: Palette = {
  screen: '#ffffff',
  card: '#ffffff',
  bar: '#f8f8fd',
  inset: '#f0f0f8',
  divider: '#e5e7eb',
  outline: '#83889a',
  strong: '#1a1b2e',
  body: '#4b5563',
  caption: '#5f6675',
  tones: {
    neutral: { text: '#4b5563', tint: '#f0f0f8' },
    brand: { text: '#4f46e5', tint: '#ecedfd' },
    success: { text: '#047354', tint: '#e1f2ed' },
    warning: { text: '#a14a07', tint: '#faefe1' },
    danger: { text: '#b91c1c', tint: '#fbe5e5' },
  },
};

export const darkPalette: Palette = {
  screen: '#0a0b14',
  card: '#0d0e18',
  bar: '#111320',
  inset: '#1a1d2e',
  divider: '#1e2038',
  outline: '#666c8c',
  strong: '#e2e8f0',
  body: '#94a3b8',
  caption: '#8594ab',
  tones: {
    neutral: { text: '#94a3b8', tint: '#1a1d2e' },
    brand: { text: '#818cf8', tint: '#1a1b39' },
    success: { text: '#10b981', tint: '#0d2828' },
    warning: { text: '#fbbf24', tint: '#31291a' },
    danger: { text: '#f87171', tint: '#301d25' },
  },
};
