import { Pressable } from 'react-native';

import { CheckboxIndicator } from './CheckboxIndicator';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className="h-11 w-11 items-center justify-center active:opacity-60"
    >
      <CheckboxIndicator isChecked={isChecked} />
    </Pressable>
  );
}
