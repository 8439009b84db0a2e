import { clsx } from 'clsx';
import { TextInput, type TextInputProps } from 'react-native';

import { useIsLargeText } from '../../theme/useIsLargeText';
import { getFieldBorderClass } from './fieldClasses';
import { useInputProps } from './useInputProps';

interface NumberFieldProps extends TextInputProps {
  /** For screen readers; the row or column heading is the visible label. */
  label: string;
  /** Turns the field red. Show the same text in a `FieldMessage` below the row. */
  error?: string | null;
}

export function NumberField({ label, error, className, ...inputProps }: NumberFieldProps) {
  const { isFocused, sharedProps } = useInputProps(inputProps);
  const isLargeText = useIsLargeText();
  return (
    <TextInput
      aria-label={label}
      accessibilityHint={error ?? undefined}
      keyboardType="decimal-pad"
      selectTextOnFocus
      autoCorrect={false}
      {...inputProps}
      {...sharedProps}
      style={[sharedProps.style, { textAlign: 'center' }]}
      className={clsx(
        'min-h-11 rounded-tile px-1 py-0 font-bold text-[16px]',
        isLargeText ? 'w-20' : 'w-14',
        error ? 'bg-accent-soft text-accent' : 'bg-background text-text',
        getFieldBorderClass(isFocused, Boolean(error)),
        className,
      )}
    />
  );
}
