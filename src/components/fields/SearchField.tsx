import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { IconButton } from '../buttons/IconButton';
import { Icon } from '../text/Icon';
import { getFieldBorderClass } from './fieldClasses';
import { useInputProps } from './useInputProps';

interface SearchFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, className, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const { isFocused, sharedProps } = useInputProps(inputProps);
  return (
    <View
      className={clsx(
        'flex-row items-center gap-2.5 rounded-field bg-surface pl-3',
        getFieldBorderClass(isFocused, false),
        className,
      )}
    >
      <Icon name="search" color="muted" size={22} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...inputProps}
        {...sharedProps}
        maxFontSizeMultiplier={1.5}
        className="min-h-11 min-w-0 flex-1 p-0 font-medium text-[16px] text-text"
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon="close"
          label={t('common.actions.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
