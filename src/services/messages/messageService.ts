import {
  getDraftKey,
  MAX_DRAFTS_JSON_LENGTH,
  type Draft,
  type DraftContext,
} from '../../domain/messages/draft';
import type { OutgoingMessage } from '../../domain/model';
import { selectProfile, selectProfileAccount } from '../../store/accounts/accountSelectors';
import { selectAllDrafts, selectDraft } from '../../store/messages/draftSelectors';
import { draftSaved, hasAddress } from '../../store/messages/draftsSlice';
import type { ServiceContext } from '../serviceContext';
import type { JournalSyncService } from '../sync/journalSyncService';
import { createDraftSender } from './draftSender';
import { createMailbox } from './mailbox';

export function createMessageService(
  serviceContext: ServiceContext,
  journalSync: JournalSyncService,
) {
  const { store, sessions } = serviceContext;

  /** Returns false, and changes nothing, when the drafts would exceed `MAX_DRAFTS_JSON_LENGTH`. */
  function saveDraft(profileId: string, context: DraftContext, content: OutgoingMessage): boolean {
    const state = store.getState();
    if (!selectProfile(state, profileId)) return false;
    const address = { profileId, key: getDraftKey(context) };
    const draft: Draft = {
      ...address,
      context,
      content,
      updatedAt: Date.now(),
      unconfirmedAttempt: selectDraft(state, address)?.unconfirmedAttempt ?? null,
    };
    const otherDrafts = selectAllDrafts(state).filter((item) => !hasAddress(item, address));
    if (JSON.stringify([draft, ...otherDrafts]).length > MAX_DRAFTS_JSON_LENGTH) return false;
    store.dispatch(draftSaved(draft));
    return true;
  }

  function getMaxRecipientCount(profileId: string): number {
    const account = selectProfileAccount(store.getState(), profileId);
    return account ? sessions.getAdapter(account.systemType).maxRecipientCount : 0;
  }

  return {
    ...createMailbox(serviceContext, journalSync),
    ...createDraftSender(serviceContext, journalSync),
    saveDraft,
    getMaxRecipientCount,
  };
}
