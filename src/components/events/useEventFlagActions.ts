import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import type { HiddenAuthor } from '../../store/agenda/eventFlagsSlice';
import { useProfileId } from '../app/ProfileScope';
import { useAppToast } from '../feedback/ToastProvider';

/** The changes of the profile's done and hidden flags. Each reports a failed write. */
export function useEventFlagActions() {
  const { t } = useTranslation();
  const { events, device } = useServices();
  const { showToast } = useAppToast();
  const profileId = useProfileId();

  function reportFailure(write: Promise<void>): void {
    write.catch(() => showToast(t('common.saveFailed')));
  }

  function setWithUndo(setFlag: (value: boolean) => Promise<void>, value: boolean, text: string) {
    reportFailure(setFlag(value));
    const undoChange = () => reportFailure(setFlag(!value));
    showToast(text, { label: t('common.actions.undo'), onPress: undoChange });
  }

  return {
    setEventsDone(eventIds: string[], isDone: boolean) {
      device.haptics.playLightImpact();
      const text = t(isDone ? 'agenda.toasts.markedDone' : 'agenda.toasts.markedUndone');
      setWithUndo((value) => events.setEventsDone(profileId, eventIds, value), isDone, text);
    },
    setEventHidden(eventId: string, isHidden: boolean) {
      const text = t(isHidden ? 'agenda.toasts.eventHidden' : 'agenda.toasts.restored');
      setWithUndo((value) => events.setEventHidden(profileId, eventId, value), isHidden, text);
    },
    setAuthorHidden(author: HiddenAuthor, isHidden: boolean) {
      const text = isHidden
        ? t('agenda.toasts.authorHidden', { name: author.name })
        : t('agenda.toasts.restored');
      setWithUndo((value) => events.setAuthorHidden(profileId, author, value), isHidden, text);
    },
    setClassSharesHidden(isHidden: boolean) {
      reportFailure(events.setClassSharesHidden(profileId, isHidden));
    },
  };
}
