import { useTranslation } from 'react-i18next';

import { Divider, SwitchRow } from '../../components';
import { useProfile } from '../../components/app/ProfileScope';
import { useResourceStatus } from '../../components/app/useResourceStatus';
import { useSaveSettings } from '../../components/settings/useSaveSettings';
import { getRegisterNumber } from '../../domain/luckyNumber';
import { useAppSelector } from '../../store/hooks';
import { selectLuckyNumberProfile, selectSettings } from '../../store/settings/settingsSelectors';

export function LuckyNumberRows() {
  const { t } = useTranslation();
  const profile = useProfile();
  const { luckyPopup, luckyPopupOnlyOwnNumber } = useAppSelector(selectSettings);
  const isAvailable = useResourceStatus('luckyNumbers').state !== 'unavailable';
  const applicableProfile = useAppSelector(selectLuckyNumberProfile);
  const saveSettings = useSaveSettings();
  // The setting covers every profile, so it stays on for a sibling whose journal has the number.
  const unavailabilityReason = applicableProfile
    ? t('settings.luckyNumber.otherProfile', { name: applicableProfile.studentName })
    : t('common.states.unavailable');
  const hasRegisterNumber = getRegisterNumber(profile) !== null;

  return (
    <>
      <SwitchRow
        icon="casino"
        tint="green"
        title={t('settings.luckyNumber.title')}
        detail={isAvailable ? null : unavailabilityReason}
        value={luckyPopup && (isAvailable || applicableProfile !== undefined)}
        isDisabled={!isAvailable}
        onChange={(isOn) => saveSettings({ luckyPopup: isOn })}
      />
      {isAvailable && luckyPopup && (
        <>
          <Divider />
          <SwitchRow
            icon="person"
            tint="green"
            title={t(`settings.luckyNumber.onlyOwnNumber.${profile.role}`)}
            detail={hasRegisterNumber ? null : t('settings.luckyNumber.noRegisterNumber')}
            value={luckyPopupOnlyOwnNumber}
            onChange={(isOn) => saveSettings({ luckyPopupOnlyOwnNumber: isOn })}
          />
        </>
      )}
    </>
  );
}
