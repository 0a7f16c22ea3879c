import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;
export type Scheme = 'light' | 'dark';

/** An accent is for icons and tints only: `text` and `solid` are the shades that reach 4.5:1. */
export interface ToneColours {
  accent: string;
  text: string;
  /** A fill for white text. */
  solid: string;
  tint: string;
  border: string;
}

type Shades = readonly [accent: string, deep: string, pale: string];

const green: Shades = ['#10B981', '#047857', '#34D399'];
const amber: Shades = ['#F59E0B', '#A84D08', '#FBBF24'];
const violet: Shades = ['#8B5CF6', '#6D28D9', '#A78BFA'];

const shades = {
  neutral: ['#64748B', '#475569', '#CBD5E1'],
  edit: green,
  success: green,
  sign: ['#EC4899', '#BE185D', '#F472B6'],
  highlight: amber,
  premium: amber,
  warning: amber,
  text: ['#0EA5E9', '#0369A1', '#38BDF8'],
  protect: ['#6366F1', '#4338CA', '#8B95F9'],
  print: violet,
  backup: violet,
  fax: ['#06B6D4', '#0E7490', '#22D3EE'],
  danger: ['#EF4444', '#B91C1C', '#F87171'],
} satisfies Record<string, Shades>;

/** The colour of a tool or of a state. */
export type Tone = 'brand' | keyof typeof shades;

export interface Palette {
  scheme: Scheme;
  page: string;
  card: string;
  hairline: string;
  text: string;
  secondary: string;
  quiet: string;
  /** What paper lies on. */
  desk: string;
  selected: string;
  selectedText: string;
  tones: Record<Tone, ToneColours>;
}

function tone(accent: string, solid: string, text: string): ToneColours {
  return { accent, solid, text, tint: `${accent}17`, border: `${accent}36` };
}

function tones(scheme: Scheme, brand: ToneColours): Palette['tones'] {
  const entries = Object.entries(shades).map(([name, [accent, deep, pale]]) => [
    name,
    tone(accent, deep, scheme === 'light' ? deep : pale),
  ]);
  return { brand, ...(Object.fromEntries(entries) as Omit<Palette['tones'], 'brand'>) };
}

export const palettes: Record<Scheme, Palette> = {
  light: {
    scheme: 'light',
    page: '#FFFFFF',
    card: '#F8FAFC',
    hairline: '#E2E8F0',
    text: '#0F172A',
    secondary: '#64748B',
    quiet: '#F1F5F9',
    desk: '#EDF1F7',
    selected: '#EFF6FF',
    selectedText: '#1D4ED8',
    tones: tones('light', tone('#1D4ED8', '#1D4ED8', '#1D4ED8')),
  },
  dark: {
    scheme: 'dark',
    page: '#0F172A',
    card: '#1E293B',
    hairline: '#334155',
    text: '#F8FAFC',
    secondary: '#94A3B8',
    quiet: '#1E293B',
    desk: '#162033',
    selected: '#172554',
    selectedText: '#93C5FD',
    tones: tones('dark', tone('#3B82F6', '#2563EB', '#60A5FA')),
  },
};

/** The same in light and dark. */
export const fixedColours = {
  paper: '#FFFFFF',
  onSolid: '#FFFFFF',
  tintOnSolid: '#FFFFFF2E',
  scrim: '#020617A3',
  /** Laid over a solid fill, to deepen it towards one corner. */
  shade: ['#0F172A00', '#0F172A80'],
} as const;

export const fonts = {
  400: 'Inter_400Regular',
  500: 'Inter_500Medium',
  600: 'Inter_600SemiBold',
  700: 'Inter_700Bold',
} as const;

export const typeScale = {
  caption: { fontSize: 11, lineHeight: 15, fontFamily: fonts[400] },
  detail: { fontSize: 12, lineHeight: 17, fontFamily: fonts[400] },
  label: { fontSize: 13, lineHeight: 18, fontFamily: fonts[500] },
  body: { fontSize: 14, lineHeight: 21, fontFamily: fonts[400] },
  row: { fontSize: 15, lineHeight: 21, fontFamily: fonts[400] },
  heading: { fontSize: 16, lineHeight: 22, fontFamily: fonts[700] },
  title: { fontSize: 20, lineHeight: 26, fontFamily: fonts[700] },
  figure: { fontSize: 22, lineHeight: 28, fontFamily: fonts[700] },
} as const;

export const radii = { sheet: 20, card: 12, row: 10, chip: 8, badge: 6 } as const;

export const sizes = { gutter: 16, target: 44, header: 57, form: 560 } as const;

export const shadows = {
  card: '0 1px 4px rgba(15, 23, 42, 0.05)',
  paper: '0 1px 6px rgba(15, 23, 42, 0.18)',
  floating: '0 6px 20px rgba(15, 23, 42, 0.28)',
} as const;
