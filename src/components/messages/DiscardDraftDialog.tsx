import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../overlays/ConfirmDialog';

interface DiscardDraftDialogProps {
  isVisible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardDraftDialog(props: DiscardDraftDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isDestructive
      title={t('messages.drafts.discardTitle')}
      message={t('messages.drafts.discardMessage')}
      confirmLabel={t('common.actions.discard')}
      {...props}
    />
  );
}
