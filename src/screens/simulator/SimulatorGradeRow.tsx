import { clsx } from 'clsx';
import { compact } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type KeyboardTypeOptions } from 'react-native';

import { FieldMessage, IconButton, NumberField, Text } from '../../components';
import { getGradeTitle } from '../../components/grades/gradeLabels';
import { MAX_NUMBER_INPUT_LENGTH } from '../../components/grades/NumberFieldRow';
import { useAverageOptions } from '../../components/grades/useAverageOptions';
import { toWeightedGrade } from '../../domain/averages';
import { isValueEdited, isWeightEdited, type SimulatorRow } from '../../domain/grades/simulator';
import type { InputError } from '../../domain/numberInput';
import { joinParts } from '../../domain/text';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { useFormatters } from '../../translations/useFormatters';
import type { RowTexts } from './useSimulator';

/**
 * A grade needs digits, `+`, `-` and a decimal comma, which no numeric keypad has together.
 * On Android, `visible-password` is the full keyboard with a row of digits and no suggestions.
 */
const GRADE_KEYBOARD_TYPE: KeyboardTypeOptions =
  Platform.OS === 'android' ? 'visible-password' : 'numbers-and-punctuation';

interface SimulatorGradeRowProps {
  row: SimulatorRow;
  /** From 1; it tells rows of one category apart for screen readers. */
  position: number;
  shouldFocus: boolean;
  valueError: InputError | null;
  weightError: InputError | null;
  onEdit: (rowId: string, texts: RowTexts) => void;
  onRemove: (rowId: string) => void;
}

export const SimulatorGradeRow = memo(function SimulatorGradeRow({
  row,
  position,
  shouldFocus,
  valueError,
  weightError,
  onEdit,
  onRemove,
}: SimulatorGradeRowProps) {
  const { t } = useTranslation();
  const { formatDecimal, formatShortDate } = useFormatters();
  const options = useAverageOptions();
  const isLargeText = useIsLargeText();
  const { id, original } = row;

  const name = original ? getGradeTitle(original, t) : t('grades.simulator.addedGrade');
  const valueMessage = valueError && t(`grades.errors.value.${valueError}`);
  const weightMessage = weightError && t(`grades.errors.weight.${weightError}`);
  const details =
    original &&
    compact([
      formatShortDate(original.date),
      isValueEdited(row) && t('grades.simulator.previousValue', { value: original.value }),
      isWeightEdited(row, options) &&
        t('grades.simulator.previousWeight', {
          weight: formatDecimal(toWeightedGrade(original, options).weight),
        }),
    ]);

  return (
    <View className="py-2.5 pl-4 pr-1">
      <View className={clsx('gap-2', !isLargeText && 'flex-row items-center')}>
        <View accessible className={clsx(!isLargeText && 'flex-1')}>
          <Text variant="rowTitle">{name}</Text>
          {details && <Text variant="detail">{joinParts(details)}</Text>}
        </View>
        <View className="flex-row items-center justify-end">
          <NumberField
            label={t('grades.simulator.valueLabel', { position, name })}
            value={row.valueText}
            error={valueMessage}
            keyboardType={GRADE_KEYBOARD_TYPE}
            autoCapitalize="none"
            autoFocus={shouldFocus}
            maxLength={Math.max(MAX_NUMBER_INPUT_LENGTH, original?.value.length ?? 0)}
            onChangeText={(valueText) => onEdit(id, { valueText })}
            className="mr-2"
          />
          <NumberField
            label={t('grades.simulator.weightLabel', { position, name })}
            value={row.weightText}
            error={weightMessage}
            maxLength={MAX_NUMBER_INPUT_LENGTH}
            onChangeText={(weightText) => onEdit(id, { weightText })}
          />
          <IconButton
            variant="plain"
            icon="close"
            label={t('grades.simulator.removeLabel', { position, name })}
            onPress={() => onRemove(id)}
          />
        </View>
      </View>
      <FieldMessage error={valueMessage} />
      <FieldMessage error={weightMessage} />
    </View>
  );
});
