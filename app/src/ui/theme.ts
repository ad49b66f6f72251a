import { createContext, use } from 'react';
import { Platform, useColorScheme, useWindowDimensions } from 'react-native';

const LIGHT_COLORS = {
  canvas: '#F4F7F7',
  surface: '#FFFFFF',
  hairline: '#DFE7E6',
  text: '#122322',
  muted: '#4F6361',
  fieldBorder: '#758886',
  accent: '#0B6E66',
  onAccent: '#FFFFFF',
  accentTint: '#DFF2EF',
  warning: '#8A4B00',
  warningTint: '#FDEFD6',
  danger: '#B3261E',
  dangerTint: '#FCE8E6',
  scrim: 'rgba(6, 16, 15, 0.55)',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  canvas: '#0D1615',
  surface: '#172322',
  hairline: '#273836',
  text: '#E8F1F0',
  muted: '#9DB1AE',
  fieldBorder: '#687D7A',
  accent: '#5FD0C3',
  onAccent: '#06211E',
  accentTint: '#143633',
  warning: '#F3BC62',
  warningTint: '#3A2B10',
  danger: '#FF9A90',
  dangerTint: '#42201D',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** Pairs of text and background colors with a contrast of at least 4.5. */
export const TONES = {
  neutral: { foreground: 'muted', background: 'canvas' },
  accent: { foreground: 'accent', background: 'accentTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const;

export type Tone = keyof typeof TONES;

export type Space = 0 | 2 | 4 | 8 | 12 | 16 | 24 | 32;

export const RADIUS = { card: 16, control: 12, badge: 8, round: 999 };
export const MIN_TOUCH_SIZE = 44;

export const FONT_FAMILY = Platform.select({ web: 'Inter, system-ui, sans-serif' });

export const TYPE_SCALE = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  subheading: { fontSize: 17, lineHeight: 24, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const;

/** iOS scales text up to 3.6 times, at which a fixed header and footer would leave no room for the content. */
export const MAX_FONT_SCALE = { title: 1.5, default: 2 };

const WIDE_MIN_WIDTH = 800;
const SPLIT_MIN_WIDTH = 1100;

/** Provided once at the root, so that each text and icon need not subscribe to the system's theme itself. */
export const ColorsContext = createContext(LIGHT_COLORS);

export function useColors(): Record<ColorName, string> {
  return use(ColorsContext);
}

export function useSystemColors(): Record<ColorName, string> {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** A wide window has a sidebar instead of bottom tabs, and dialogs instead of bottom sheets. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_MIN_WIDTH;
}

/** Whether two columns fit beside the sidebar. */
export function useIsSplit(): boolean {
  return useWindowDimensions().width >= SPLIT_MIN_WIDTH;
}
