import type { Option, OptionValue } from '../lists/OptionRow';

/** The props of every control that selects one of several options. */
export interface ChoiceProps<Value extends OptionValue> {
  label?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
