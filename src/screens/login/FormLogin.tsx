import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, ScrollScreen } from '../../components';
import { PrivacyNote } from '../../components/accounts/PrivacyNote';
import type { FormLoginMethod, LoginValues } from '../../journals/loginMethod';
import { useServices } from '../../services/ServicesContext';
import { LoginErrorCard } from './LoginErrorCard';
import { LoginHeader } from './LoginHeader';
import { LoginInput } from './LoginInput';
import { LoginIntroduction, type LoginStepProps } from './LoginIntroduction';
import { StopSyncingButton } from './StopSyncingButton';

export function FormLogin({ method, flow, reloginAccountId }: LoginStepProps<FormLoginMethod>) {
  const { t } = useTranslation();
  const { accounts } = useServices();
  const { fields } = method;
  const emptyValues = Object.fromEntries(fields.map(({ name }) => [name, '']));
  const { control, handleSubmit, setFocus, formState } = useForm<LoginValues>({
    defaultValues: reloginAccountId
      ? async () => ({
          ...emptyValues,
          ...(await accounts.loadUnmaskedValues(reloginAccountId, fields)),
        })
      : emptyValues,
  });

  const { isDirty } = formState;
  const { setHasTypedText } = flow;
  useEffect(() => setHasTypedText(isDirty), [setHasTypedText, isDirty]);

  const submitForm = handleSubmit((values) => {
    Keyboard.dismiss();
    flow.submitValues(values);
  });

  const stopSyncingButton = reloginAccountId !== undefined && (
    <StopSyncingButton accountId={reloginAccountId} onConfirm={flow.closeScreen} />
  );

  return (
    <ScrollScreen
      header={<LoginHeader method={method} />}
      footer={
        <>
          {flow.error && <LoginErrorCard error={flow.error} />}
          {flow.error && stopSyncingButton}
          <Button
            label={t(flow.isBusy ? 'accounts.login.signingIn' : 'accounts.login.signIn')}
            isLoading={flow.isBusy}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <LoginIntroduction method={method} reloginAccountId={reloginAccountId} />
      {fields.map((loginField, index) => {
        const nextField = fields[index + 1];
        return (
          <LoginInput
            key={loginField.name}
            loginField={loginField}
            control={control}
            isLast={!nextField}
            // The keyboard needs the space that the error takes.
            onFocus={flow.clearError}
            onSubmitEditing={() => (nextField ? setFocus(nextField.name) : void submitForm())}
          />
        );
      })}
      {fields.some(({ inputKind }) => inputKind === 'password') && (
        <PrivacyNote text={t('accounts.addAccount.privacy')} />
      )}
      {!flow.error && stopSyncingButton}
      {flow.discardDialog}
    </ScrollScreen>
  );
}
