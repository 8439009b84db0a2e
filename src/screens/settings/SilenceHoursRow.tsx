import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, FieldMessage, PickerField, SettingsRow, Sheet } from '../../components';
import { useSaveSettings } from '../../components/settings/useSaveSettings';
import type { TimeString } from '../../domain/model';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/settingsSelectors';
import { useTheme } from '../../theme/useTheme';
import { useLanguage } from '../../translations/useLanguage';

const TIME_FIELDS = ['silenceFrom', 'silenceTo'] as const;

type TimeField = (typeof TIME_FIELDS)[number];

export function SilenceHoursRow() {
  const { t } = useTranslation();
  const { device } = useServices();
  const language = useLanguage();
  const { scheme } = useTheme();
  const settings = useAppSelector(selectSettings);
  const saveSettings = useSaveSettings();
  const [isOpen, setIsOpen] = useState(false);
  const [pickedField, setPickedField] = useState<TimeField | null>(null);
  const [error, setError] = useState<string | null>(null);

  async function saveTime(field: TimeField, time: TimeString): Promise<void> {
    const otherTime = field === 'silenceFrom' ? settings.silenceTo : settings.silenceFrom;
    setPickedField(null);
    // Equal times are an empty window, which would silence nothing while the switch is on.
    if (time === otherTime) return setError(t('settings.nightSilence.equalTimes'));
    setError(null);
    // The sheet covers the toast that reports a failed save.
    if (!(await saveSettings({ [field]: time }))) setError(t('settings.saveFailed'));
  }

  function closeSheet(): void {
    setIsOpen(false);
    setError(null);
  }

  return (
    <>
      <SettingsRow
        icon="schedule"
        tint="indigo"
        title={t('settings.nightSilence.hours')}
        value={`${settings.silenceFrom} – ${settings.silenceTo}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        onClose={closeSheet}
        title={t('settings.nightSilence.title')}
        message={t('settings.nightSilence.message')}
      >
        <View className="flex-row gap-3">
          {TIME_FIELDS.map((field) => (
            <PickerField
              key={field}
              label={t(`settings.nightSilence.${field}`)}
              value={settings[field]}
              icon="schedule"
              onPress={() => setPickedField(field)}
              className="flex-1"
            />
          ))}
        </View>
        <FieldMessage error={error} />
        <Button label={t('common.actions.done')} onPress={closeSheet} />
        {pickedField && (
          <device.DateTimePicker
            mode="time"
            value={settings[pickedField]}
            title={t(`settings.nightSilence.${pickedField}`)}
            confirmLabel={t('common.actions.confirm')}
            cancelLabel={t('common.actions.cancel')}
            language={language}
            colorScheme={scheme}
            onConfirm={(time) => void saveTime(pickedField, time)}
            onCancel={() => setPickedField(null)}
          />
        )}
      </Sheet>
    </>
  );
}
