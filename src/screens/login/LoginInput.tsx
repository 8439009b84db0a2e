import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { TextField } from '../../components';
import type { LoginField, LoginValues } from '../../journals/loginMethod';
import { isMaskedField } from '../../services/accounts/signInService';
import { useLanguage } from '../../translations/useLanguage';

const MAX_VALUE_LENGTH = 256;

const INPUT_PROPS: Record<LoginField['inputKind'], TextInputProps> = {
  username: { autoComplete: 'username' },
  // Password managers save the login of a form only from a username field.
  email: { autoComplete: 'username', keyboardType: 'email-address' },
  password: { autoComplete: 'current-password' },
  code: { autoComplete: 'off', autoCapitalize: 'characters' },
  text: { autoComplete: 'off' },
  pin: { autoComplete: 'off', keyboardType: 'number-pad' },
};

interface LoginInputProps {
  loginField: LoginField;
  control: Control<LoginValues>;
  isLast: boolean;
  onFocus: () => void;
  onSubmitEditing: () => void;
}

export function LoginInput({ loginField, control, isLast, ...inputProps }: LoginInputProps) {
  const { t } = useTranslation();
  const language = useLanguage();

  function validateValue(value = ''): string | undefined {
    if (value.trim() === '') return t('accounts.login.required');
    if (value.length > MAX_VALUE_LENGTH) {
      return t('accounts.login.tooLong', { maxLength: MAX_VALUE_LENGTH });
    }
    return loginField.validate?.(value)?.[language];
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: loginField.name, rules: { validate: validateValue } });

  return (
    <TextField
      ref={ref}
      label={loginField.label[language]}
      hint={loginField.hint?.[language]}
      error={fieldState.error?.message}
      value={value ?? ''}
      isPassword={isMaskedField(loginField)}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType={isLast ? 'go' : 'next'}
      submitBehavior="submit"
      onChangeText={onChange}
      onBlur={onBlur}
      {...INPUT_PROPS[loginField.inputKind]}
      {...inputProps}
    />
  );
}
