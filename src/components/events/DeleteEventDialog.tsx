import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../overlays/ConfirmDialog';

interface DeleteEventDialogProps {
  isVisible: boolean;
  isShared: boolean;
  onClose: () => void;
  /** Called after `onClose`. */
  onConfirm: () => void;
}

export function DeleteEventDialog({
  isVisible,
  isShared,
  onClose,
  onConfirm,
}: DeleteEventDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive
      title={t('agenda.deletion.title')}
      message={t(isShared ? 'agenda.deletion.sharedMessage' : 'agenda.deletion.privateMessage')}
      confirmLabel={t('common.actions.delete')}
      onConfirm={() => {
        onClose();
        onConfirm();
      }}
      onCancel={onClose}
    />
  );
}
