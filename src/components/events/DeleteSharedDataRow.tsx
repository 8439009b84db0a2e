import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { isCloudError } from '../../services/sharing/signInStatus';
import { useAppToast } from '../feedback/ToastProvider';
import { SettingsRow } from '../lists/SettingsRow';
import { ConfirmDialog } from '../overlays/ConfirmDialog';

export function DeleteSharedDataRow() {
  const { t } = useTranslation();
  const { sharing, device } = useServices();
  const { showToast } = useAppToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending } = useMutation({
    mutationFn: () => sharing.deleteMySharedData(),
    onSuccess: (count) => showToast(t('agenda.settings.deletedCount', { count })),
    onError: (error) =>
      showToast(
        isCloudError(error, 'signInRefused')
          ? t('agenda.sharingUnavailable.signInRefused')
          : t('agenda.settings.deleteFailed'),
      ),
    onSettled: () => setIsConfirming(false),
  });

  return (
    <>
      <SettingsRow
        icon="delete"
        tint="red"
        title={t('agenda.settings.deleteData')}
        titleClassName="text-accent"
        hasChevron={false}
        isDisabled={!device.cloud}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        isLoading={isPending}
        title={t('agenda.settings.deleteTitle')}
        message={t('agenda.settings.deleteMessage')}
        confirmLabel={t('common.actions.delete')}
        onConfirm={() => mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
