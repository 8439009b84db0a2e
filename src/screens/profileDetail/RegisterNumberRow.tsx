import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, SettingsRow, Sheet, TextField } from '../../components';
import { useProfile } from '../../components/app/ProfileScope';
import { parseRegisterNumberInput, REGISTER_NUMBER_RANGE } from '../../domain/numberInput';
import { useServices } from '../../services/ServicesContext';

/** The text outlives the sheet, so closing the sheet by accident loses nothing. */
export function RegisterNumberRow() {
  const { t } = useTranslation();
  const { accounts, device } = useServices();
  const { id: profileId, manualRegisterNumber } = useProfile();
  const [isEditing, setIsEditing] = useState(false);
  const [text, setText] = useState(String(manualRegisterNumber ?? ''));
  const [error, setError] = useState<string | null>(null);
  const title = t('accounts.registerNumber.title');
  const { mutate, isPending } = useMutation({
    mutationFn: (value: number | null) => accounts.saveRegisterNumber(profileId, value),
    onSuccess() {
      device.haptics.playLightImpact();
      setIsEditing(false);
    },
    onError: () => setError(t('common.saveFailed')),
  });

  function changeText(newText: string) {
    setText(newText);
    setError(null);
  }

  function saveNumber() {
    const input = parseRegisterNumberInput(text);
    if (input.error === null) mutate(input.value);
    else setError(t('accounts.registerNumber.invalid', { ...REGISTER_NUMBER_RANGE }));
  }

  return (
    <>
      <SettingsRow
        icon="tag"
        tint="green"
        title={title}
        value={String(manualRegisterNumber ?? t('accounts.registerNumber.notSet'))}
        onPress={() => setIsEditing(true)}
      />
      <Sheet
        isVisible={isEditing}
        title={title}
        message={t('accounts.registerNumber.explanation')}
        onClose={() => setIsEditing(false)}
      >
        <TextField
          label={title}
          value={text}
          error={error}
          keyboardType="number-pad"
          autoFocus
          selectTextOnFocus
          onChangeText={changeText}
          onSubmitEditing={saveNumber}
        />
        <Button label={t('common.actions.save')} isLoading={isPending} onPress={saveNumber} />
      </Sheet>
    </>
  );
}
