import { type Option, OptionRow, type OptionValue } from '../lists/OptionRow';
import { RowGroup } from '../lists/RowGroup';
import { Sheet, type SheetProps } from './Sheet';

interface OptionSheetProps<Value extends OptionValue> extends Omit<SheetProps, 'children'> {
  options: readonly Option<Value>[];
  /** Omit it for a sheet of actions. */
  value?: Value;
  /** Called after `onClose`. */
  onChange: (value: Value) => void;
}

export function OptionSheet<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function selectValue(selectedValue: Value) {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet {...sheetProps}>
      <RowGroup role={value === undefined ? undefined : 'radiogroup'}>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            option={option}
            isSelected={value === undefined ? undefined : option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
