import { clamp } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Card, FieldMessage, IconButton, NumberField } from '../../components';
import { BELL_OFFSET_RANGE, parseBellOffsetInput, parseDecimal } from '../../domain/numberInput';

/** The numeric keypads of iOS have no minus. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface OffsetStepperProps {
  text: string;
  error: string | null;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function OffsetStepper({ text, error, onChangeText, onSubmit }: OffsetStepperProps) {
  const { t } = useTranslation();
  const { min, max } = BELL_OFFSET_RANGE;
  const { value } = parseBellOffsetInput(text);

  function addSeconds(seconds: number): void {
    onChangeText(String(clamp(Math.round(parseDecimal(text) ?? 0) + seconds, min, max)));
  }

  return (
    <View>
      <Card className="flex-row items-center gap-3">
        <IconButton
          variant="plain"
          color="text"
          icon="remove"
          label={t('settings.bellOffset.decrease')}
          isDisabled={value === min}
          onPress={() => addSeconds(-1)}
        />
        <NumberField
          label={t('settings.bellOffset.field')}
          value={text}
          error={error}
          keyboardType={SIGNED_KEYBOARD_TYPE}
          returnKeyType="done"
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          className="flex-1"
        />
        <IconButton
          variant="plain"
          color="text"
          icon="add"
          label={t('settings.bellOffset.increase')}
          isDisabled={value === max}
          onPress={() => addSeconds(1)}
        />
      </Card>
      <FieldMessage error={error} hint={t('settings.bellOffset.hint')} />
    </View>
  );
}
