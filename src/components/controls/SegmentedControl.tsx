import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import type { OptionValue } from '../lists/OptionRow';
import { Text } from '../text/Text';
import type { ChoiceProps } from './choiceProps';

export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View
      role="tablist"
      aria-label={label}
      className="flex-row rounded-field bg-surface-muted px-[3px]"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 py-[3px] active:opacity-60"
          >
            <View
              className={clsx(
                'grow justify-center rounded-[11px] px-1 py-1',
                isSelected && 'bg-surface',
              )}
            >
              <Text
                variant="label"
                maxFontSizeMultiplier={1.4}
                className={clsx('text-center', isSelected ? 'font-bold' : 'text-muted')}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
