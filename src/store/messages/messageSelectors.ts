import { createSelector } from '@reduxjs/toolkit';

import { createAddressBook } from '../../domain/messages/addressBook';
import { getSearchEntry } from '../../domain/messages/messageSearch';
import type { Message, MessageBody, MessageFolder } from '../../domain/model';
import { selectIsEnrolled } from '../accounts/accountSelectors';
import {
  createCollectionSelector,
  selectCollection,
  selectResourceStatus,
} from '../journal/journalSelectors';
import type { RootState } from '../rootReducer';

function createIdMap<Item extends { id: string }>(records: readonly Item[]): Map<string, Item> {
  return new Map(records.map((record) => [record.id, record]));
}

const selectInbox = createCollectionSelector('inbox');

const selectSent = createCollectionSelector('sent');

export const selectUnreadCount = createSelector(
  [selectInbox],
  (inbox) => inbox.filter(({ isRead }) => !isRead).length,
);

/** Newest first, over every stored school year. */
export const selectFolderMessages = createSelector(
  [
    (state: RootState, profileId: string, folder: MessageFolder) =>
      selectCollection(state, profileId, folder),
  ],
  (messages) => [...messages].reverse(),
);

const selectMessagesById = createSelector([selectInbox, selectSent], (inbox, sent) =>
  createIdMap([...inbox, ...sent]),
);

const selectBodiesById = createSelector([createCollectionSelector('messageBodies')], (bodies) =>
  createIdMap(bodies),
);

export function selectMessage(
  state: RootState,
  profileId: string,
  messageId: string,
): Message | undefined {
  return selectMessagesById(state, profileId).get(messageId);
}

export function selectMessageBody(
  state: RootState,
  profileId: string,
  messageId: string,
): MessageBody | undefined {
  return selectBodiesById(state, profileId).get(messageId);
}

export const selectSearchEntries = createSelector(
  [selectFolderMessages, selectBodiesById],
  (messages, bodiesById) =>
    messages.map((message) => getSearchEntry(message, bodiesById.get(message.id))),
);

export const selectAddressBook = createSelector(
  [createCollectionSelector('recipients')],
  createAddressBook,
);

/** False on a free eduVULCAN account, which only the first sync reveals, and after the enrolment. */
export function selectCanSendMessages(state: RootState, profileId: string): boolean {
  const isEnrolled = selectIsEnrolled(state, profileId);
  const status = selectResourceStatus(state, profileId, 'inbox');
  return isEnrolled && status.state !== 'unavailable' && status.state !== 'pending';
}
