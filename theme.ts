import type { TextStyle } from 'react-native';

const light = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  text: '#0F172A',
  second: '#334155',
  hint: '#64748B',
  line: '#E2E8F0',
  fieldLine: '#94A3B8',
  accent: '#2563EB',
  accentText: '#2563EB',
  fill: '#2563EB',
  onFill: '#FFFFFF',
  tint: '#EFF6FF',
  onTint: '#1D4ED8',
  success: '#16A34A',
  successText: '#15803D',
  successFill: '#15803D',
  successTint: '#F0FDF4',
  error: '#DC2626',
  errorText: '#B91C1C',
  errorFill: '#DC2626',
  errorTint: '#FEF2F2',
  caution: '#92400E',
  cautionGround: '#FEF3C7',
  star: '#FBBF24',
  /** Pictures sit on a light tile in both themes, so that dark clothes stay visible. */
  tile: '#EFF6FF',
  onTile: '#1D4ED8',
  scrim: 'rgba(15, 23, 42, 0.6)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  page: '#0F172A',
  card: '#1E2C50',
  text: '#F8FAFC',
  second: '#CBD5E1',
  hint: '#94A3B8',
  line: '#64748B',
  accent: '#3B82F6',
  accentText: '#60A5FA',
  tint: '#1E3A8A',
  onTint: '#BFDBFE',
  success: '#22C55E',
  successText: '#4ADE80',
  successTint: '#14532D',
  error: '#EF4444',
  errorText: '#FCA5A5',
  errorTint: '#7F1D1D',
  caution: '#FCD34D',
  cautionGround: '#78350F',
  tile: '#E4EDFB',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 6, md: 10, lg: 16, pill: 999 } as const;
export const duration = { fast: 150, slow: 300 } as const;

export const TOUCH_TARGET = 44;
export const CONTENT_WIDTH = 720;
export const cardShadow = { boxShadow: '0px 10px 20px rgba(0, 0, 0, 0.06)' } as const;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  icons: 'ionicons',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 42 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 28 },
  subheading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 17 },
} as const satisfies Record<string, TextStyle>;

export type Tone = 'accent' | 'success' | 'error' | 'caution' | 'neutral';

/** The ground, outline and text colour of a tag, banner or icon disc. */
export const tones: Record<Tone, { ground: ColorName; outline: ColorName; ink: ColorName }> = {
  accent: { ground: 'tint', outline: 'accent', ink: 'onTint' },
  success: { ground: 'successTint', outline: 'success', ink: 'successText' },
  error: { ground: 'errorTint', outline: 'error', ink: 'errorText' },
  caution: { ground: 'cautionGround', outline: 'caution', ink: 'caution' },
  neutral: { ground: 'page', outline: 'hint', ink: 'second' },
};

export const darkMapStyle = [
  { elementType: 'geometry', stylers: [{ color: dark.card }] },
  { elementType: 'labels.text.fill', stylers: [{ color: dark.second }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: dark.page }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: light.second }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: dark.page }] },
];
