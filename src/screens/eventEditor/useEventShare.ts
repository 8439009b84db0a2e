import { useTranslation } from 'react-i18next';

import { useProfile } from '../../components/app/ProfileScope';
import { createAuthorName } from '../../domain/events/authorName';
import type { EventShare, OwnEvent } from '../../domain/model';
import { selectSharingClassKey } from '../../store/agenda/sharingSelectors';
import { useAppSelector } from '../../store/hooks';

/** Where, and under what name, the event is or would be published; null without a class. */
export function useEventShare(storedEvent: OwnEvent | undefined): EventShare | null {
  const { t } = useTranslation();
  const profile = useProfile();
  const classKey = useAppSelector((state) => selectSharingClassKey(state, profile.id));
  if (storedEvent?.share) return storedEvent.share;
  if (classKey === null) return null;
  const authorName = createAuthorName(profile, t('agenda.editor.parentLabel'));
  return { classKey, className: profile.className, authorName };
}
