import type { IconName } from '../../theme/icons';
import type { TintName } from '../../theme/tints';
import { IconTile } from '../badges/IconTile';
import { Text } from '../text/Text';
import { ListRow, type ListRowProps } from './ListRow';

export interface SettingsRowProps extends ListRowProps {
  icon?: IconName;
  tint?: TintName;
  value?: string;
}

export function SettingsRow({ icon, tint = 'gray', value, ...rowProps }: SettingsRowProps) {
  const valueText = value && !rowProps.trailing && (
    <Text variant="label" className="font-medium text-muted">
      {value}
    </Text>
  );
  return (
    <ListRow
      leading={icon && <IconTile icon={icon} tint={tint} size="small" />}
      titleTrailing={valueText}
      hasChevron={rowProps.onPress !== undefined}
      {...rowProps}
    />
  );
}
