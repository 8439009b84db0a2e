import { CheckboxIndicator } from '../controls/CheckboxIndicator';
import { ListRow, type ListRowProps } from './ListRow';

interface CheckboxRowProps extends Omit<ListRowProps, 'onPress' | 'indicator'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ isChecked, onChange, ...rowProps }: CheckboxRowProps) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      indicator={<CheckboxIndicator isChecked={isChecked} />}
      onPress={() => onChange(!isChecked)}
      {...rowProps}
    />
  );
}
