import { clsx } from 'clsx';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { TintName } from '../../theme/tints';
import { TEXT_STYLES, type TextVariant } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

// Tailwind generates only the classes that appear literally in the source.
const VARIANT_CLASSES: Record<TextVariant, string> = {
  hero: 'type-hero',
  display: 'type-display',
  title: 'type-title',
  headline: 'type-headline',
  section: 'type-section',
  rowTitle: 'type-row-title',
  body: 'type-body',
  label: 'type-label',
  detail: 'type-detail',
  tag: 'type-tag',
  caption: 'type-caption',
};

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tint?: TintName;
  /** Gives digits equal widths, for numbers that change or align in a column. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  tint,
  isTabular = variant === 'hero' || variant === 'display',
  className,
  style,
  ...textProps
}: TextProps) {
  const { tints } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={TEXT_STYLES[variant].maxScale}
      className={clsx(VARIANT_CLASSES[variant], className)}
      style={[isTabular && TABULAR_STYLE, tint && { color: tints[tint].foreground }, style]}
      {...textProps}
    />
  );
}
