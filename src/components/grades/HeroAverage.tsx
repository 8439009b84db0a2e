import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../translations/useFormatters';
import { Text } from '../text/Text';

interface HeroAverageProps {
  label: string;
  average: number | null;
  variant?: 'hero' | 'display';
  isMuted?: boolean;
  /** Screen readers announce each change of the value. */
  isLive?: boolean;
  className?: string;
}

/** A labelled average on a hero card, which screen readers read as one element. */
export function HeroAverage({
  label,
  average,
  variant = 'hero',
  isMuted = false,
  isLive = false,
  className,
}: HeroAverageProps) {
  const { t } = useTranslation();
  const { formatAverage } = useFormatters();
  const value = formatAverage(average);
  return (
    <View
      accessible
      aria-label={`${label}: ${average === null ? t('grades.row.noAverage') : value}`}
      aria-live={isLive ? 'polite' : undefined}
      className={clsx('shrink', className)}
    >
      <Text variant="detail" maxFontSizeMultiplier={1.5} className="text-hero-muted">
        {label}
      </Text>
      <Text
        variant={variant}
        numberOfLines={1}
        adjustsFontSizeToFit
        className={clsx(
          isMuted || average === null ? 'text-hero-muted' : 'text-on-hero',
          average === null && 'font-regular',
        )}
      >
        {value}
      </Text>
    </View>
  );
}
