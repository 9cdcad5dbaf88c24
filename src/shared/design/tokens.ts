import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { inset: 8, card: 12, group: 16, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 48,
  header: 56,
  tabBar: 60,
  fab: 56,
  column: 640,
  wideColumn: 1200,
} as const;

/** The largest text scale for headers, tabs, calendar cells and the largest figures. */
export const COMPACT_FONT_SCALE = 1.3;

export const fontFamilies = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
} as const;

export const typography = {
  figureLarge: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34 },
  figure: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
  figureSmall: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  pageTitle: { fontFamily: fontFamilies.medium, fontSize: 18, lineHeight: 24 },
  cardTitle: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fontFamilies.regular, fontSize: 16 },
  body: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  strong: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const lightColors = {
  page: '#F5F5F5',
  card: '#FFFFFF',
  fill: '#F0F0F0',
  line: '#E0E0E0',
  outline: '#888888',
  secondaryText: '#666666',
  text: '#1A1A1A',
  primary: '#2E7D32',
  onPrimary: '#FFFFFF',
  error: '#C62828',
  star: '#B26A00',
  /** Text and icons on a header, a swatch or a photo. */
  onSolid: '#FFFFFF',
  headerInset: '#00000033',
  scrim: '#00000099',
  commitment: '#666666',
  headers: { green: '#2E7D32', purple: '#7E57C2', black: '#000000' },
  chart: { collected: '#2E7D32', owed: '#D97400', scheduled: '#1565C0' },
  tones: {
    success: { ink: '#1B5E20', tint: '#E8F5E9' },
    warning: { ink: '#9A4A00', tint: '#FFF3E0' },
    info: { ink: '#1565C0', tint: '#E3F2FD' },
    neutral: { ink: '#333333', tint: '#F0F0F0' },
    error: { ink: '#C62828', tint: '#FFEBEE' },
    purple: { ink: '#5E35B1', tint: '#EDE7F6' },
  },
};

export type Colors = typeof lightColors;
export type Tone = keyof Colors['tones'];
export type HeaderColor = keyof Colors['headers'];

export const darkColors: Colors = {
  ...lightColors,
  page: '#121212',
  card: '#1E1E1E',
  fill: '#2A2A2A',
  line: '#3A3A3A',
  secondaryText: '#B3B3B3',
  text: '#F2F2F2',
  primary: '#81C784',
  onPrimary: '#0B2A0E',
  error: '#FF9A93',
  star: '#FFC107',
  headers: { green: '#1B5E20', purple: '#512DA8', black: '#000000' },
  chart: { collected: '#66BB6A', owed: '#FFA726', scheduled: '#64B5F6' },
  tones: {
    success: { ink: '#A5D6A7', tint: '#1C3320' },
    warning: { ink: '#FFCC80', tint: '#3D2A10' },
    info: { ink: '#90CAF9', tint: '#142B42' },
    neutral: { ink: '#E0E0E0', tint: '#2F2F2F' },
    error: { ink: '#FF9A93', tint: '#401B1B' },
    purple: { ink: '#D1C4E9', tint: '#2E2448' },
  },
};
