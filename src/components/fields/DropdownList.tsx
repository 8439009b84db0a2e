import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SelectList } from 'react-native-dropdown-select-list';

import { SCREEN_MARGIN } from '../../theme/shape';
import type { ChoiceProps } from '../controls/choiceProps';
import { Divider } from '../lists/Divider';
import { OptionRow, type OptionValue } from '../lists/OptionRow';

const styles = StyleSheet.create({
  trigger: { display: 'none' },
  list: { borderWidth: 0, marginTop: 0 },
  item: { paddingHorizontal: 0, paddingVertical: 0 },
});

/**
 * The open list of `SelectList`. The library's trigger and items accept no accessibility props, so
 * the caller supplies the trigger and each item contains an `OptionRow`.
 */
export function DropdownList<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  maxHeight = 300,
}: ChoiceProps<Value> & { maxHeight?: number }) {
  // The library renders an item inside a Text, where a view needs an explicit width.
  const [rowWidth, setRowWidth] = useState(useWindowDimensions().width - 2 * SCREEN_MARGIN);
  if (options.length === 0) return null;

  const items = options.map((option, index) => ({
    key: index,
    value: (
      <View style={{ width: rowWidth }}>
        <OptionRow
          option={option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
        {index < options.length - 1 && <Divider />}
      </View>
    ),
  }));

  function selectOption(index: number) {
    const option = options[index];
    if (option) onChange(option.value);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}
    >
      <SelectList
        data={items}
        setSelected={selectOption}
        search={false}
        dropdownShown
        boxStyles={styles.trigger}
        dropdownStyles={{ ...styles.list, maxHeight }}
        dropdownItemStyles={styles.item}
      />
    </View>
  );
}
