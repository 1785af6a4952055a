import { useColorScheme } from 'react-native';

const LIGHT_COLORS = {
  background: '#F6F5F1',
  surface: '#FFFFFF',
  text: '#1B1F1E',
  secondaryText: '#5C6563',
  divider: '#E6E4DE',
  primary: '#0B6B5D',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DDF0EB',
  inversePrimary: '#6FD6C2',
  warning: '#8A4B00',
  warningContainer: '#FFF1D6',
  error: '#B3261E',
  backdrop: 'rgba(16, 20, 19, 0.45)',
};

export type ColorName = keyof typeof LIGHT_COLORS;

type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  background: '#101413',
  surface: '#1B2120',
  text: '#ECEFEE',
  secondaryText: '#A2ADAA',
  divider: '#2C3432',
  primary: '#6FD6C2',
  onPrimary: '#00312A',
  primaryContainer: '#173B35',
  inversePrimary: '#0B6B5D',
  warning: '#FFC266',
  warningContainer: '#3A2A0E',
  error: '#FFB4AB',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const SPACING = { extraSmall: 4, small: 8, medium: 12, large: 16, extraLarge: 24 } as const;

export const RADIUS = { tile: 12, surface: 16, sheet: 28, pill: 28 } as const;

export const MIN_TOUCH_SIZE = 44;

export const MAIN_BUTTON_SIZE = 56;

export const MAX_CONTENT_WIDTH = 640;

export const TYPOGRAPHY = {
  display: { fontSize: 32, lineHeight: 40, fontWeight: '700' },
  heading: { fontSize: 26, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export function getColors(isDark: boolean): Colors {
  return isDark ? DARK_COLORS : LIGHT_COLORS;
}

export function useColors(): Colors {
  return getColors(useColorScheme() === 'dark');
}
