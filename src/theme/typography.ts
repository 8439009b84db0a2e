import type { ColorName } from './colors';

export const FONT_FAMILIES = {
  regular: 'Figtree_400Regular',
  italic: 'Figtree_400Regular_Italic',
  medium: 'Figtree_500Medium',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  'bold-italic': 'Figtree_700Bold_Italic',
  extrabold: 'Figtree_800ExtraBold',
} as const;

interface TextStyleToken {
  fontSize: number;
  lineHeight: number;
  weight: keyof typeof FONT_FAMILIES;
  color: ColorName;
  /** The largest system font scale that applies; styles that are already large grow less. */
  maxScale: number;
}

export const TEXT_STYLES = {
  hero: { fontSize: 52, lineHeight: 58, weight: 'extrabold', color: 'onHero', maxScale: 1.2 },
  display: { fontSize: 40, lineHeight: 46, weight: 'extrabold', color: 'text', maxScale: 1.2 },
  title: { fontSize: 28, lineHeight: 34, weight: 'extrabold', color: 'text', maxScale: 1.5 },
  headline: { fontSize: 22, lineHeight: 28, weight: 'extrabold', color: 'text', maxScale: 1.6 },
  section: { fontSize: 18, lineHeight: 24, weight: 'bold', color: 'text', maxScale: 2 },
  rowTitle: { fontSize: 16, lineHeight: 21, weight: 'semibold', color: 'text', maxScale: 2 },
  body: { fontSize: 16, lineHeight: 23, weight: 'regular', color: 'text', maxScale: 2 },
  label: { fontSize: 14, lineHeight: 19, weight: 'semibold', color: 'text', maxScale: 2 },
  detail: { fontSize: 13, lineHeight: 18, weight: 'medium', color: 'muted', maxScale: 2 },
  tag: { fontSize: 12, lineHeight: 16, weight: 'bold', color: 'text', maxScale: 2 },
  caption: { fontSize: 11, lineHeight: 14, weight: 'medium', color: 'muted', maxScale: 2 },
} as const satisfies Record<string, TextStyleToken>;

export type TextVariant = keyof typeof TEXT_STYLES;
