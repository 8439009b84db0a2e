import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../../components';
import { StopSyncingDialog } from '../../components/accounts/StopSyncingDialog';
import { useProfileId } from '../../components/app/ProfileScope';

export function StopSyncingRow() {
  const { t } = useTranslation();
  const profileId = useProfileId();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SettingsRow
        icon="sync-disabled"
        title={t('accounts.detail.stopSyncing')}
        detail={t('accounts.detail.stopSyncingDetail')}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <StopSyncingDialog
        profileId={profileId}
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
