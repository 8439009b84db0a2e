import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { EventLimitError } from '../../services/events/eventLimit';
import type { EventInput } from '../../services/events/eventService';
import { useServices } from '../../services/ServicesContext';
import { selectShareQueue } from '../../store/agenda/sharingSelectors';
import { useAppToast } from '../feedback/ToastProvider';

/** Saves or deletes one own event, confirms it with a toast, and describes a failure. */
export function useOwnEventActions(eventId: string) {
  const { t } = useTranslation();
  const { events, store, device } = useServices();
  const { showToast } = useAppToast();

  function confirmChange(message: string): void {
    const state = store.getState();
    const operation = selectShareQueue(state).findLast((queued) => queued.eventId === eventId);
    device.haptics.playLightImpact();
    if (!operation || state.status.isOnline) showToast(message);
    else if (operation.kind === 'publish') showToast(t('agenda.toasts.shareOffline'));
    else showToast(t('agenda.toasts.unshareOffline'));
  }

  const saving = useMutation({
    mutationFn: (input: Omit<EventInput, 'id'>) => events.saveEvent({ ...input, id: eventId }),
    onSuccess: () => confirmChange(t('agenda.toasts.saved')),
  });
  const deletion = useMutation({
    mutationFn: () => events.deleteEvent(eventId),
    onSuccess: () => confirmChange(t('agenda.toasts.deleted')),
  });

  const error = saving.error ?? deletion.error;
  const errorKey =
    error instanceof EventLimitError ? 'agenda.editor.limitReached' : 'common.saveFailed';
  return { saving, deletion, errorMessage: error ? t(errorKey) : null };
}
