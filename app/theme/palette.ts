const light = {
  page: '#ffffff',
  surface: '#ebebeb',
  band: '#ebebeb',
  hairline: '#d9d9dc',
  text: '#000000',
  secondaryText: '#5f5f5f',
  primaryFill: '#08820e',
  dangerFill: '#ab1e3e',
  warningFill: '#9c4a00',
  /** Text and icons on any of the fills. */
  onFill: '#ffffff',
  tabPill: '#cee8d7',
  accent: '#06700b',
  danger: '#ab1e3e',
  warning: '#9c4a00',
  info: '#3a5fd0',
  transfer: '#8a00db',
  chartExtra: '#00727a',
};

export type Palette = typeof light;
export type ColorRole = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#000000',
  surface: '#1b1a1b',
  band: '#171717',
  hairline: '#303030',
  text: '#ffffff',
  secondaryText: '#9a9a9a',
  tabPill: '#232725',
  accent: '#3ad04b',
  danger: '#ff6b6b',
  warning: '#f87a0c',
  info: '#6f9bff',
  transfer: '#c77dff',
  chartExtra: '#35c9d4',
};

export const PALETTES = { light, dark };
export type ColorScheme = keyof typeof PALETTES;
