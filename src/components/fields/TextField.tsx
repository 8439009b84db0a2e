import { clsx } from 'clsx';
import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, TextInput, type TextInputProps, View } from 'react-native';

import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';
import { getFieldBorderClass } from './fieldClasses';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { useInputProps } from './useInputProps';

interface TextFieldProps extends TextInputProps, FieldMessageProps {
  label: string;
  value: string;
  /** Shows `14/200`. Unlike `maxLength`, it does not truncate pasted text. */
  characterLimit?: number;
  isPassword?: boolean;
  ref?: Ref<TextInput | null>;
}

export function TextField({
  label,
  error,
  hint,
  characterLimit,
  isPassword = false,
  className,
  ref,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  const { isFocused, sharedProps } = useInputProps(inputProps);
  const [isRevealed, setIsRevealed] = useState(false);
  const characterCount = inputProps.value.length;

  return (
    <View className={className}>
      <View
        className={clsx(
          'flex-row items-center rounded-field bg-surface',
          getFieldBorderClass(isFocused, Boolean(error)),
        )}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => inputRef.current?.focus()}
          className="flex-1 px-3.5 py-[7px]"
        >
          <View aria-hidden className="flex-row gap-2">
            <Text variant="detail" className="flex-1">
              {label}
            </Text>
            {characterLimit !== undefined && (
              <Text
                variant="detail"
                isTabular
                className={clsx(characterCount > characterLimit && 'font-bold text-accent')}
              >
                {`${characterCount}/${characterLimit}`}
              </Text>
            )}
          </View>
          <TextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={error ?? hint}
            secureTextEntry={isPassword && !isRevealed}
            autoCapitalize={isPassword ? 'none' : undefined}
            autoCorrect={isPassword ? false : undefined}
            textAlignVertical={inputProps.multiline ? 'top' : 'center'}
            {...inputProps}
            {...sharedProps}
            className={clsx(
              'p-0 text-[16px] text-text',
              inputProps.multiline ? 'min-h-24 font-regular' : 'min-h-[22px] font-semibold',
            )}
          />
        </Pressable>
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'visibility-off' : 'visibility'}
            label={t(isRevealed ? 'common.actions.hidePassword' : 'common.actions.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
