import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { Button, TextField, useAppToast } from '../../components';
import { getLinkErrorKind } from '../../services/notifications/computerLinkService';
import { useServices } from '../../services/ServicesContext';
import { useLinkRequest } from './useLinkRequest';

const CODE_LENGTH = 8;

/** The server limits wrong codes, so one of another length is not sent. */
const codeFormSchema = z.object({
  code: z.string().refine((code) => code.replace(/[\s-]/g, '').length === CODE_LENGTH),
});

export function LinkCodeForm() {
  const { t } = useTranslation();
  const { computerLinks, device } = useServices();
  const { showToast } = useAppToast();
  const request = useLinkRequest((code: string) => computerLinks.linkBrowser(code));
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
  });
  const { field, fieldState } = useController({ control, name: 'code' });

  const submitCode = handleSubmit(({ code }) => {
    if (request.isPending) return;
    request.mutate(code, {
      onSuccess() {
        reset();
        Keyboard.dismiss();
        device.haptics.playLightImpact();
        showToast(t('computer.linked'));
      },
      onError: (error) =>
        setError('code', {
          type: 'server',
          message: t(`computer.errors.${getLinkErrorKind(error)}`),
        }),
    });
  });

  const { error } = fieldState;
  return (
    <>
      <TextField
        label={t('computer.code')}
        value={field.value}
        onChangeText={field.onChange}
        error={error && (error.type === 'server' ? error.message : t('computer.errors.codeLength'))}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void submitCode()}
      />
      <Button
        icon="link"
        label={t('computer.link')}
        isLoading={request.isPending}
        onPress={() => void submitCode()}
      />
    </>
  );
}
