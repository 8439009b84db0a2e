import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, SettingsRow, useAppToast } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { useServices } from '../../services/ServicesContext';

export function StopSyncingRow() {
  const { t } = useTranslation();
  const { showToast } = useAppToast();
  const { accounts } = useServices();
  const profileId = useProfileId();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate } = useMutation({
    mutationFn: () => accounts.stopSyncing(profileId),
    onError: () => showToast(t('accounts.detail.saveFailed')),
  });

  function stopSyncing() {
    setIsConfirming(false);
    mutate();
  }

  return (
    <>
      <SettingsRow
        icon="sync-disabled"
        title={t('accounts.detail.stopSyncing')}
        detail={t('accounts.detail.stopSyncingDetail')}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('accounts.detail.stopSyncingTitle')}
        message={t('accounts.detail.stopSyncingMessage')}
        confirmLabel={t('accounts.detail.stopSyncing')}
        onConfirm={stopSyncing}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
