import { isEqual } from 'es-toolkit';

import { createSendAttempt, isAttemptDelivered } from '../../domain/messages/delivery';
import type { Draft, SendAttempt } from '../../domain/messages/draft';
import { collapseWhitespace } from '../../domain/text';
import { JournalError, toJournalFailure } from '../../journals/journalError';
import { selectCollection } from '../../store/journal/journalSelectors';
import { selectDraft } from '../../store/messages/draftSelectors';
import {
  draftRemoved,
  sendAttemptChanged,
  type DraftAddress,
} from '../../store/messages/draftsSlice';
import { StorageWriteError } from '../../store/persistence/storageFormat';
import type { ServiceContext } from '../serviceContext';
import type { JournalSyncService } from '../sync/journalSyncService';
import type { RequestFailure } from './requestFailure';

export type SendFailure = RequestFailure | 'storage';

/** Why another submission could give the recipients a duplicate. */
type DuplicateRisk = 'deliveryUnknown' | 'earlierVersionSent';

export type SendOutcome =
  | { status: 'sent' }
  /** The journal certainly did not accept this submission. */
  | { status: 'failed'; failure: SendFailure }
  | { status: 'unconfirmed'; risk: DuplicateRisk }
  /** Nothing was submitted. Call `sendDraft` with `isResendConfirmed` if the user agrees. */
  | { status: 'confirmationRequired'; risk: DuplicateRisk };

export function getSendQueryKey({ profileId, key }: DraftAddress) {
  return ['send', profileId, key];
}

function toFailedOutcome(error: unknown): SendOutcome {
  const failure = error instanceof StorageWriteError ? 'storage' : toJournalFailure(error).kind;
  return { status: 'failed', failure };
}

/** Neither journal has an idempotency key, so each submission is recorded in its draft first. */
export function createDraftSender(
  { store, persistence, sessions, queryClient }: ServiceContext,
  journalSync: JournalSyncService,
) {
  const getSentMessages = (profileId: string) =>
    selectCollection(store.getState(), profileId, 'sent');

  function setAttempt({ profileId, key }: DraftAddress, attempt: SendAttempt | null): void {
    store.dispatch(sendAttemptChanged({ profileId, key, attempt }));
  }

  async function loadSentMessages({ profileId, key }: DraftAddress): Promise<void> {
    await journalSync.loadOnDemand(profileId, `sent ${key}`, ({ session, context }) => [
      session.createMessagePageTask(context, 'sent', 1),
    ]);
  }

  async function completeDraft({ profileId, key }: DraftAddress): Promise<SendOutcome> {
    store.dispatch(draftRemoved({ profileId, key }));
    // After a failed write, the stored draft still has its attempt, which prevents a duplicate.
    await persistence.saveAll();
    return { status: 'sent' };
  }

  async function resolveAttempt(draft: Draft, attempt: SendAttempt): Promise<SendOutcome> {
    const isDelivered = () => isAttemptDelivered(attempt, getSentMessages(draft.profileId));
    if (!isDelivered() && (await journalSync.checkIsOnline())) await loadSentMessages(draft);
    if (!isDelivered()) return { status: 'unconfirmed', risk: 'deliveryUnknown' };
    if (isEqual(attempt.content, draft.content)) return completeDraft(draft);
    return { status: 'unconfirmed', risk: 'earlierVersionSent' };
  }

  async function submitDraft(draft: Draft): Promise<SendOutcome> {
    const { profileId, content } = draft;
    const { session, context, runRequest } = await sessions.connectProfile(profileId);
    const attempt = createSendAttempt(content, getSentMessages(profileId), Date.now());
    const subject = collapseWhitespace(content.subject);
    const message = { ...content, subject, text: content.text.trim() };

    try {
      setAttempt(draft, attempt);
      await persistence.saveUserData();
      await runRequest(() => session.sendMessage(context, message));
    } catch (error) {
      const isCertainlyUnsent = error instanceof JournalError || error instanceof StorageWriteError;
      if (!isCertainlyUnsent) return resolveAttempt(draft, attempt);
      setAttempt(draft, draft.unconfirmedAttempt);
      await persistence.saveAll();
      return toFailedOutcome(error);
    }
    void loadSentMessages(draft);
    return completeDraft(draft);
  }

  /** A call during another one for the same draft joins it. It never rejects. */
  function runDeduplicated(
    address: DraftAddress,
    operation: (draft: Draft) => Promise<SendOutcome>,
  ) {
    return queryClient.fetchQuery({
      queryKey: getSendQueryKey(address),
      async queryFn(): Promise<SendOutcome> {
        const draft = selectDraft(store.getState(), address);
        // An earlier call has already sent and removed the draft.
        if (!draft) return { status: 'sent' };
        return operation(draft).catch(toFailedOutcome);
      },
    });
  }

  /** Submits the stored draft at most once, and removes it when the journal has it. */
  function sendDraft(address: DraftAddress, { isResendConfirmed = false } = {}) {
    return runDeduplicated(address, async (draft) => {
      if (!(await journalSync.checkIsOnline())) return { status: 'failed', failure: 'offline' };
      if (draft.unconfirmedAttempt) {
        const outcome = await resolveAttempt(draft, draft.unconfirmedAttempt);
        if (outcome.status !== 'unconfirmed') return outcome;
        if (!isResendConfirmed) return { status: 'confirmationRequired', risk: outcome.risk };
      }
      return submitDraft(draft);
    });
  }

  /** Looks for the draft's unconfirmed attempt in Sent, and submits nothing. */
  function checkDelivery(address: DraftAddress) {
    return runDeduplicated(address, async (draft) =>
      draft.unconfirmedAttempt
        ? resolveAttempt(draft, draft.unconfirmedAttempt)
        : { status: 'failed', failure: 'rejected' },
    );
  }

  return { sendDraft, checkDelivery };
}
