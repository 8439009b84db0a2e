import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SettingsRow, SwitchRow } from '../../components';
import { TitledGroup } from '../../components/settings/TitledGroup';
import { useSaveSettings } from '../../components/settings/useSaveSettings';
import { CHANGE_KINDS } from '../../domain/model';
import { useAppSelector } from '../../store/hooks';
import { selectLinkedBrowserCount } from '../../store/notifications/notificationSelectors';
import { selectSettings } from '../../store/settings/settingsSelectors';
import { LuckyNumberRows } from './LuckyNumberRows';
import { SilenceHoursRow } from './SilenceHoursRow';

export function NotificationsGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notifyTypes, nightSilence } = useAppSelector(selectSettings);
  const linkCount = useAppSelector(selectLinkedBrowserCount);
  const saveSettings = useSaveSettings();

  function describeNotifyTypes(): string {
    const totalCount = CHANGE_KINDS.length;
    const enabledCount = CHANGE_KINDS.filter((kind) => notifyTypes[kind]).length;
    if (enabledCount === 0) return t('common.none');
    if (enabledCount === totalCount) return t('common.actions.all');
    return t('settings.someNotifyTypes', { enabledCount, totalCount });
  }

  return (
    <TitledGroup title={t('settings.sections.notifications')}>
      <SettingsRow
        icon="notifications"
        tint="red"
        title={t('notifications.settings.title')}
        value={describeNotifyTypes()}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <SwitchRow
        icon="bedtime"
        tint="indigo"
        title={t('settings.nightSilence.title')}
        value={nightSilence}
        onChange={(isOn) => saveSettings({ nightSilence: isOn })}
      />
      {nightSilence && <SilenceHoursRow />}
      <LuckyNumberRows />
      <SettingsRow
        icon="laptop"
        tint="sky"
        title={t('settings.computer.title')}
        value={
          linkCount > 0 ? t('settings.computer.linkedCount', { count: linkCount }) : t('common.off')
        }
        onPress={() => navigation.navigate('ComputerLinks')}
      />
    </TitledGroup>
  );
}
