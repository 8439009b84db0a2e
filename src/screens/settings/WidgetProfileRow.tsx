import { useTranslation } from 'react-i18next';

import { ProfileAvatar } from '../../components/accounts/ProfileAvatar';
import { describeStudent } from '../../components/accounts/studentDescription';
import { useSaveSettings } from '../../components/settings/useSaveSettings';
import { selectWidgetProfile } from '../../services/background/widgetUpdates';
import { formatFirstNames } from '../../services/notifications/describeChange';
import { selectProfiles } from '../../store/accounts/accountSelectors';
import { useAppSelector } from '../../store/hooks';
import { ChoiceRow } from './ChoiceRow';

export function WidgetProfileRow() {
  const { t } = useTranslation();
  const profiles = useAppSelector(selectProfiles);
  const widgetProfile = useAppSelector(selectWidgetProfile);
  const saveSettings = useSaveSettings();
  if (!widgetProfile) return null;

  return (
    <ChoiceRow
      icon="widgets"
      tint="purple"
      title={t('settings.widgetProfile.title')}
      message={t('settings.widgetProfile.message')}
      options={profiles.map((profile) => ({
        value: profile.id,
        label: profile.studentName,
        detail: describeStudent(profile, profiles, t),
        leading: <ProfileAvatar profile={profile} />,
      }))}
      value={widgetProfile.id}
      valueLabel={formatFirstNames([widgetProfile])}
      onChange={(widgetProfileId) => saveSettings({ widgetProfileId })}
    />
  );
}
