import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../text/Text';
import { useAverageOptions } from './useAverageOptions';

/** Names, on a hero card, each option that makes its averages differ from the default ones. */
export function AverageOptionLabels() {
  const { t } = useTranslation();
  const { isUnweighted, modifiers } = useAverageOptions();
  const labels = compact([
    isUnweighted && t('grades.average.unweighted'),
    modifiers && t('grades.average.schoolModifiers'),
  ]);
  if (labels.length === 0) return null;
  return (
    <View className="mt-2 flex-row flex-wrap gap-1.5">
      {labels.map((label) => (
        <View key={label} className="max-w-full rounded-tag bg-hero-track px-2 py-[3px]">
          <Text variant="tag" className="text-on-hero">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
