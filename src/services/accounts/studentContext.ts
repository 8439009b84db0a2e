import type { Profile } from '../../domain/model';
import { getToday } from '../../domain/schoolTime';
import type { StudentContext } from '../../journals/journalAdapter';
import { selectCollection } from '../../store/journal/journalSelectors';
import { mergeCollection } from '../../store/journal/journalThunks';
import type { AppStore } from '../../store/openStore';

/** The adapter's view of one profile. */
export function createStudentContext(store: AppStore, profile: Profile): StudentContext {
  const hasMessage = (folder: 'inbox' | 'sent', messageId: string) =>
    selectCollection(store.getState(), profile.id, folder).some(({ id }) => id === messageId);

  return {
    student: profile,
    today: getToday(),
    lookupCache: {
      get: (name) =>
        selectCollection(store.getState(), profile.id, 'lookups').find(({ id }) => id === name)
          ?.value,
      set: (name, value) =>
        store.dispatch(mergeCollection(profile.id, 'lookups', [{ id: name, value }])),
    },
    isMessageStored: (messageId) => hasMessage('inbox', messageId) || hasMessage('sent', messageId),
  };
}
