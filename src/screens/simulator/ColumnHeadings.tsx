import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeader, Text } from '../../components';
import { useIsLargeText } from '../../theme/useIsLargeText';

/** The widths match those of `NumberField`, and the right padding the remove button. */
export function ColumnHeadings() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row items-end gap-2 pr-12">
      <View className="flex-1">
        <SectionHeader title={t('grades.title')} />
      </View>
      {(['value', 'weight'] as const).map((column) => (
        <Text
          key={column}
          aria-hidden
          variant="detail"
          maxFontSizeMultiplier={1.5}
          className={clsx('text-center', isLargeText ? 'w-20' : 'w-14')}
        >
          {t(`grades.simulator.${column}`)}
        </Text>
      ))}
    </View>
  );
}
