import { useState } from 'react';

import { OptionSheet, SettingsRow, type Option } from '../../components';
import type { OptionValue } from '../../components/lists/OptionRow';
import type { SettingsRowProps } from '../../components/lists/SettingsRow';

interface ChoiceRowProps<Value extends OptionValue> extends Pick<
  SettingsRowProps,
  'title' | 'icon' | 'tint'
> {
  message?: string;
  options: readonly Option<Value>[];
  value: Value;
  /** Defaults to the label of the selected option. */
  valueLabel?: string;
  onChange: (value: Value) => void;
}

/** A row that shows the selected option, and opens a sheet with the others. */
export function ChoiceRow<Value extends OptionValue>({
  icon,
  tint,
  valueLabel,
  ...sheetProps
}: ChoiceRowProps<Value>) {
  const [isChoosing, setIsChoosing] = useState(false);
  const { title, options, value } = sheetProps;
  return (
    <>
      <SettingsRow
        title={title}
        icon={icon}
        tint={tint}
        value={valueLabel ?? options.find((option) => option.value === value)?.label}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet {...sheetProps} isVisible={isChoosing} onClose={() => setIsChoosing(false)} />
    </>
  );
}
