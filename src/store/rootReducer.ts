import { combineReducers, type Reducer } from '@reduxjs/toolkit';

import { accountsSlice } from './accounts/accountsSlice';
import { eventFlagsSlice } from './agenda/eventFlagsSlice';
import { ownEventsSlice } from './agenda/ownEventsSlice';
import { sharingStatusSlice } from './agenda/sharingStatusSlice';
import { changesSlice } from './changes/changesSlice';
import { gradePreferencesSlice } from './grades/gradePreferencesSlice';
import { journalReducer } from './journal/journalSlice';
import { draftsSlice } from './messages/draftsSlice';
import { notificationLogSlice } from './notifications/notificationLogSlice';
import { settingsSlice } from './settings/settingsSlice';
import { statusSlice } from './status/statusSlice';

export type PersistSlice = <State>(slice: {
  name: string;
  reducer: Reducer<State>;
}) => Reducer<State>;

export function createRootReducer(persistSlice: PersistSlice) {
  return combineReducers({
    accounts: persistSlice(accountsSlice),
    settings: persistSlice(settingsSlice),
    changes: persistSlice(changesSlice),
    gradePreferences: persistSlice(gradePreferencesSlice),
    ownEvents: persistSlice(ownEventsSlice),
    eventFlags: persistSlice(eventFlagsSlice),
    drafts: persistSlice(draftsSlice),
    notificationLog: persistSlice(notificationLogSlice),
    // `createJournalCache` stores this one, per profile and collection.
    journal: journalReducer,
    status: statusSlice.reducer,
    sharingStatus: sharingStatusSlice.reducer,
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
