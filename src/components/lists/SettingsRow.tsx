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
  return (
    <ListRow
      leading={icon && <IconTile icon={icon} tint={tint} size="small" />}
      trailing={
        value ? (
          <Text variant="label" className="text-right font-medium text-muted">
            {value}
          </Text>
        ) : null
      }
      hasChevron={rowProps.onPress !== undefined}
      {...rowProps}
    />
  );
}
