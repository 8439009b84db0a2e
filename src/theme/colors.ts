export type ColorScheme = 'light' | 'dark';

export type HexColor = `#${string}`;

const LIGHT_COLORS = {
  background: '#E8EBF7',
  surface: '#FFFFFF',
  surfaceMuted: '#D8DFF0',
  divider: '#E4E8F4',
  text: '#14182B',
  muted: '#515B77',
  accent: '#C91818',
  accentSoft: '#FAE6E6',
  onAccent: '#FFFFFF',
  success: '#17703C',
  warning: '#8A5200',
  hero: '#18204A',
  onHero: '#FFFFFF',
  heroMuted: '#C3CCEA',
  heroAccent: '#FF7A6E',
  heroSuccess: '#86E3AE',
  heroMargin: '#FF5A4D',
  heroRule: '#262E58',
  heroTrack: '#3D4468',
  scrim: '#0A0C1880',
} as const;

export type ColorName = keyof typeof LIGHT_COLORS;

export type Colors = Record<ColorName, HexColor>;

export const COLORS: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: {
    ...LIGHT_COLORS,
    background: '#1E1E24',
    surface: '#2A2B33',
    surfaceMuted: '#383B48',
    divider: '#383B48',
    text: '#F1F2F8',
    muted: '#A9B1C6',
    accent: '#FF7A6E',
    accentSoft: '#463338',
    onAccent: '#1E1E24',
    success: '#6FD79A',
    warning: '#F5C26B',
    hero: '#27305F',
    heroRule: '#343D6B',
    heroTrack: '#4A5179',
    scrim: '#000000A6',
  },
};

export function getColorVariableName(colorName: ColorName): `--${string}` {
  return `--color-${colorName.toLowerCase()}`;
}
