import { useTranslation } from 'react-i18next';

import { ScrollScreen, SettingsRow, type Option } from '../../components';
import { BackHeader } from '../../components/app/BackHeader';
import { DownloadedFilesRow } from '../../components/attachments/DownloadedFilesRow';
import { SharingSettingsRows } from '../../components/events/SharingSettingsRows';
import { NotificationPermissionBanner } from '../../components/notifications/NotificationPermissionBanner';
import { formatOffset } from '../../components/settings/formatOffset';
import { TitledGroup } from '../../components/settings/TitledGroup';
import { useSaveSettings } from '../../components/settings/useSaveSettings';
import type { SyncInterval } from '../../domain/model';
import type { RootScreenProps } from '../../routes/routeParams';
import { useServices } from '../../services/ServicesContext';
import { selectProfiles } from '../../store/accounts/accountSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/settingsSelectors';
import { ChoiceRow } from './ChoiceRow';
import { NotificationsGroup } from './NotificationsGroup';
import { WidgetProfileRow } from './WidgetProfileRow';

const THEMES = ['system', 'light', 'dark'] as const;
const LANGUAGES = ['system', 'pl', 'en'] as const;
const SYNC_MINUTES = [30, 60, 120] as const;

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { device } = useServices();
  const settings = useAppSelector(selectSettings);
  const profileCount = useAppSelector((state) => selectProfiles(state).length);
  const saveSettings = useSaveSettings();
  const syncOptions: Option<SyncInterval>[] = [
    ...SYNC_MINUTES.map((value) => ({
      value,
      label: t(`settings.sync.intervals.minutes${value}`),
    })),
    {
      value: 'manual',
      label: t('settings.sync.intervals.manual'),
      detail: t('settings.sync.manualDetail'),
    },
  ];

  return (
    <ScrollScreen header={<BackHeader title={t('settings.title')} />}>
      <NotificationPermissionBanner />
      <NotificationsGroup />

      <TitledGroup title={t('settings.sections.timetable')}>
        <SettingsRow
          icon="timer"
          tint="amber"
          title={t('settings.bellOffset.title')}
          value={t('settings.bellOffset.seconds', { offset: formatOffset(settings.bellOffsetSec) })}
          onPress={() => navigation.navigate('BellOffset')}
        />
        {device.widgetHost && <WidgetProfileRow />}
      </TitledGroup>

      <TitledGroup title={t('settings.sections.appearance')}>
        <ChoiceRow
          icon="contrast"
          tint="orange"
          title={t('settings.theme.title')}
          options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
          value={settings.theme}
          onChange={(theme) => saveSettings({ theme })}
        />
        <ChoiceRow
          icon="translate"
          tint="rose"
          title={t('settings.language.title')}
          options={LANGUAGES.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
          value={settings.language}
          onChange={(language) => saveSettings({ language })}
        />
      </TitledGroup>

      <TitledGroup title={t('settings.sections.data')}>
        <ChoiceRow
          icon="sync"
          tint="teal"
          title={t('settings.sync.title')}
          message={t('settings.sync.message')}
          options={syncOptions}
          value={settings.syncMinutes}
          onChange={(syncMinutes) => saveSettings({ syncMinutes })}
        />
        <SettingsRow
          icon="people"
          tint="blue"
          title={t('settings.profiles')}
          value={String(profileCount)}
          onPress={() => navigation.navigate('Profiles')}
        />
        <DownloadedFilesRow />
      </TitledGroup>

      <TitledGroup title={t('settings.sections.sharing')}>
        <SharingSettingsRows />
      </TitledGroup>
    </ScrollScreen>
  );
}
