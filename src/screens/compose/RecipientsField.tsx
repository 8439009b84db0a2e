import { clsx } from 'clsx';
import { xorBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import { FieldMessage, Icon, IconButton, Overlay, PickerField, Text } from '../../components';
import { getFieldBorderClass } from '../../components/fields/fieldClasses';
import type { Recipient } from '../../domain/model';
import { RecipientPicker } from './RecipientPicker';

interface RecipientsFieldProps {
  recipients: Recipient[];
  error: string | undefined;
  isDisabled: boolean;
  onChange: (recipients: Recipient[]) => void;
}

function RecipientChip({ name, onRemove }: { name: string; onRemove: () => void }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('messages.recipients.remove', { name })}
      onPress={onRemove}
      className="min-h-11 max-w-full justify-center py-1 active:opacity-60"
    >
      <View className="flex-row items-center gap-1 rounded-tile bg-surface-muted py-2 pl-3 pr-2">
        <Text variant="label" className="shrink">
          {name}
        </Text>
        <Icon name="close" color="muted" size={18} />
      </View>
    </Pressable>
  );
}

export function RecipientsField({ recipients, error, isDisabled, onChange }: RecipientsFieldProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = () => setIsPickerOpen(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isDisabled);
  }

  function toggleRecipient(recipient: Recipient): void {
    if (!isDisabled) onChange(xorBy(recipients, [recipient], ({ id }) => id));
  }

  return (
    <View>
      {recipients.length === 0 ? (
        <PickerField
          label={t('messages.compose.to')}
          value={null}
          placeholder={t('messages.compose.chooseRecipients')}
          icon="person-add-alt"
          error={error}
          onPress={openPicker}
        />
      ) : (
        <>
          <View
            className={clsx(
              'flex-row items-center rounded-field bg-surface pb-1 pl-3.5 pr-[3px] pt-[7px]',
              getFieldBorderClass(false, Boolean(error)),
            )}
          >
            <View className="flex-1">
              <Text variant="detail">{t('messages.compose.to')}</Text>
              <View className="flex-row flex-wrap gap-x-2">
                {recipients.map((recipient) => (
                  <RecipientChip
                    key={recipient.id}
                    name={recipient.name}
                    onRemove={() => toggleRecipient(recipient)}
                  />
                ))}
              </View>
            </View>
            <IconButton
              variant="plain"
              icon="person-add-alt"
              label={t('messages.compose.chooseRecipients')}
              isDisabled={isDisabled}
              onPress={openPicker}
            />
          </View>
          <FieldMessage error={error} />
        </>
      )}
      <Overlay placement="bottom" isVisible={isPickerOpen} onClose={closePicker}>
        <RecipientPicker
          selectedRecipients={recipients}
          onToggle={toggleRecipient}
          onClose={closePicker}
        />
      </Overlay>
    </View>
  );
}
