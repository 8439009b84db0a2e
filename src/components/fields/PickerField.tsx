import { clsx } from 'clsx';
import { Keyboard, Pressable, View } from 'react-native';

import type { IconName } from '../../theme/icons';
import { MISSING_VALUE } from '../../translations/numberFormatters';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { getFieldBorderClass } from './fieldClasses';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';

interface PickerFieldProps extends FieldMessageProps {
  label: string;
  value: string | null;
  placeholder?: string;
  icon?: IconName;
  isExpanded?: boolean;
  onPress: () => void;
  className?: string;
}

export function PickerField({
  label,
  value,
  placeholder = MISSING_VALUE,
  icon,
  isExpanded,
  error,
  hint,
  onPress,
  className,
}: PickerFieldProps) {
  const displayedValue = value ?? placeholder;

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View className={className}>
      <Pressable
        role="button"
        aria-label={`${label}, ${displayedValue}`}
        aria-expanded={isExpanded}
        onPress={openPicker}
        className={clsx(
          'grow flex-row items-center gap-2 rounded-field bg-surface px-3.5 py-[7px] active:opacity-70',
          getFieldBorderClass(isExpanded ?? false, Boolean(error)),
        )}
      >
        <View className="flex-1">
          <Text variant="detail">{label}</Text>
          <Text variant="rowTitle" className={clsx(value === null && 'font-regular text-muted')}>
            {displayedValue}
          </Text>
        </View>
        {icon && <Icon name={icon} color="muted" size={22} />}
      </Pressable>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
