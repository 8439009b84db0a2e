import { SwitchIndicator } from '../controls/SwitchIndicator';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';

interface SwitchRowProps extends Pick<
  SettingsRowProps,
  'title' | 'detail' | 'icon' | 'tint' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <SettingsRow
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.detail ?? undefined}
      aria-checked={value}
      hasChevron={false}
      indicator={<SwitchIndicator isOn={value} />}
      onPress={() => onChange(!value)}
      {...rowProps}
    />
  );
}
