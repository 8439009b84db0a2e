import { useState } from 'react';
import { View } from 'react-native';

import type { ChoiceProps } from '../controls/choiceProps';
import type { OptionValue } from '../lists/OptionRow';
import { DropdownList } from './DropdownList';
import type { FieldMessageProps } from './FieldMessage';
import { PickerField } from './PickerField';

interface SelectProps<Value extends OptionValue> extends ChoiceProps<Value>, FieldMessageProps {
  label: string;
  placeholder?: string;
}

export function Select<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectProps<Value>) {
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectValue(selectedValue: Value) {
    setIsExpanded(false);
    onChange(selectedValue);
  }

  return (
    <View>
      <PickerField
        {...fieldProps}
        value={value === null ? null : (selectedOption?.label ?? null)}
        icon={isExpanded ? 'expand-less' : 'expand-more'}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View className="mt-1.5 overflow-hidden rounded-field bg-surface">
          <DropdownList options={options} value={value} onChange={selectValue} />
        </View>
      )}
    </View>
  );
}
