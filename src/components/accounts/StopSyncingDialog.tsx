import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, useAppToast } from '..';
import { useServices } from '../../services/ServicesContext';

interface StopSyncingDialogProps {
  profileId: string;
  isVisible: boolean;
  onClose: () => void;
  onConfirm?: () => void;
}

export function StopSyncingDialog(props: StopSyncingDialogProps) {
  const { profileId, isVisible, onClose, onConfirm } = props;
  const { t } = useTranslation();
  const { showToast } = useAppToast();
  const { accounts } = useServices();
  const { mutate } = useMutation({
    mutationFn: () => accounts.stopSyncing(profileId),
    onError: () => showToast(t('common.saveFailed')),
  });

  function stopSyncing() {
    onClose();
    mutate();
    onConfirm?.();
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('accounts.detail.stopSyncingTitle')}
      message={t('accounts.detail.stopSyncingMessage')}
      confirmLabel={t('accounts.detail.stopSyncing')}
      onConfirm={stopSyncing}
      onCancel={onClose}
    />
  );
}
