import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import type { OptionValue } from '../lists/OptionRow';
import { Text } from '../text/Text';
import type { ChoiceProps } from './choiceProps';

export function ChipGroup<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1.5">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-11 min-w-11 max-w-full items-center justify-center rounded-field px-3.5 py-1 active:opacity-60',
              isSelected ? 'bg-text' : 'bg-surface',
            )}
          >
            <Text variant="label" className={clsx(isSelected && 'text-background')}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
