import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { STORED_FILES_QUERY_KEY } from '../../services/attachments/attachmentService';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { useFormatters } from '../../translations/useFormatters';
import { useAppToast } from '../feedback/ToastProvider';
import { SettingsRow } from '../lists/SettingsRow';
import { ConfirmDialog } from '../overlays/ConfirmDialog';

/** The space that the attachments of all profiles use, and the action that deletes them. */
export function DownloadedFilesRow() {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const { showToast } = useAppToast();
  const { attachments } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  // Removing a profile deletes its files.
  const profileCount = useAppSelector((state) => state.accounts.profiles.length);

  const { data: byteCount = 0 } = useQuery({
    queryKey: [...STORED_FILES_QUERY_KEY, 'byteCount', profileCount],
    queryFn: attachments.getStoredByteCount,
  });
  const deletion = useMutation({
    mutationFn: attachments.deleteStoredFiles,
    onSuccess: () => showToast(t('messages.attachments.storage.deleted')),
    onError: () => showToast(t('messages.attachments.storage.deleteFailed')),
    onSettled: () => setIsConfirming(false),
  });
  const size = formatFileSize(byteCount);

  return (
    <>
      <SettingsRow
        icon="folder"
        tint="amber"
        title={t('messages.attachments.storage.title')}
        value={byteCount > 0 ? size : t('common.none')}
        onPress={byteCount > 0 ? () => setIsConfirming(true) : undefined}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('messages.attachments.storage.deleteTitle')}
        message={t('messages.attachments.storage.deleteMessage', { size })}
        confirmLabel={t('common.actions.delete')}
        isDestructive
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
