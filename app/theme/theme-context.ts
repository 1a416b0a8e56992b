import { createContext, use } from 'react';
import { type ColorScheme, type Palette, PALETTES } from './palette';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useAppColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Palette {
  return PALETTES[useAppColorScheme()];
}
