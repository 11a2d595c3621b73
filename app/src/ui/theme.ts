import { createContext, use } from 'react';
import { type TextStyle, useColorScheme } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { sm: 6, md: 12, lg: 20, full: 999 };
export const MIN_TARGET_SIZE = 44;
/** Forms and settings stay this narrow on a tablet. */
export const MAX_CONTENT_WIDTH = 560;

export const TEXT_STYLES = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: '800', letterSpacing: -0.6 },
  title: { fontSize: 21, lineHeight: 27, fontWeight: '700', letterSpacing: -0.4 },
  headline: { fontSize: 16, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600', letterSpacing: -0.1 },
  caption: { fontSize: 13, lineHeight: 18 },
  small: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

/** Overrides the system's light or dark palette for a subtree. */
export const PaletteContext = createContext<Palette | null>(null);

export function usePalette(): Palette {
  const colorScheme = useColorScheme();
  return use(PaletteContext) ?? (colorScheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE);
}
