import { StyleSheet } from 'react-native';
import { SelectList } from 'react-native-dropdown-select-list';

import type { ChoiceProps } from '../controls/choiceProps';
import type { OptionValue } from '../lists/OptionRow';
import { Text } from '../text/Text';

const styles = StyleSheet.create({
  trigger: { display: 'none' },
  // The height cuts an item in half, which shows that the list scrolls.
  list: { borderWidth: 0, marginTop: 0, maxHeight: 276 },
  item: { minHeight: 48, justifyContent: 'center', paddingHorizontal: 16 },
});

/**
 * The open list of `SelectList`, whose own trigger accepts no accessibility props. The library puts
 * each item inside a Text. A view there is silent in VoiceOver, and Android scales its slot with the
 * font size, so an item holds only text, which also states the selection.
 */
export function DropdownList<Value extends OptionValue>({
  options,
  value,
  onChange,
}: Omit<ChoiceProps<Value>, 'label'>) {
  if (options.length === 0) return null;

  const items = options.map((option, index) => ({
    key: index,
    value: (
      <Text variant="rowTitle" role="radio" aria-checked={option.value === value}>
        {option.value === value ? `${option.label} ✓` : option.label}
      </Text>
    ),
  }));

  function selectOption(index: number) {
    const option = options[index];
    if (option) onChange(option.value);
  }

  return (
    <SelectList
      data={items}
      setSelected={selectOption}
      search={false}
      dropdownShown
      boxStyles={styles.trigger}
      dropdownStyles={styles.list}
      dropdownItemStyles={styles.item}
    />
  );
}
