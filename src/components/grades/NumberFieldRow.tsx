import { View } from 'react-native';

import { FieldMessage } from '../fields/FieldMessage';
import { NumberField } from '../fields/NumberField';
import { Text } from '../text/Text';

export const MAX_NUMBER_INPUT_LENGTH = 12;

interface NumberFieldRowProps {
  label: string;
  value: string;
  error: string | null;
  onChange: (text: string) => void;
}

/** A label, its number field and the field's error, for a card. */
export function NumberFieldRow({ label, value, error, onChange }: NumberFieldRowProps) {
  return (
    <View>
      <View className="flex-row items-center gap-3">
        <Text aria-hidden variant="rowTitle" className="flex-1">
          {label}
        </Text>
        <NumberField
          label={label}
          value={value}
          error={error}
          maxLength={MAX_NUMBER_INPUT_LENGTH}
          onChangeText={onChange}
        />
      </View>
      <FieldMessage error={error} />
    </View>
  );
}
