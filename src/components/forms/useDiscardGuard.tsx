import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../overlays/ConfirmDialog';

/**
 * Asks before the screen closes while `hasUnsavedChanges` is true. Render `discardDialog` in the
 * screen, and call `allowLeaving` before navigating away after a successful save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function allowLeaving(): void {
    isLeavingAllowed.current = true;
  }

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  const discardDialog = (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      isDestructive
      title={t('agenda.discard.title')}
      message={t('agenda.discard.message')}
      confirmLabel={t('common.actions.discard')}
      cancelLabel={t('common.actions.keepEditing')}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );

  return { discardDialog, allowLeaving };
}
