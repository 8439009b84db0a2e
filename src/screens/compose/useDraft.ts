import { isEqual } from 'es-toolkit';
import { useState } from 'react';

import { useProfileId } from '../../components/app/ProfileScope';
import { getDraftKey, type DraftContext } from '../../domain/messages/draft';
import type { OutgoingMessage } from '../../domain/model';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDraft } from '../../store/messages/draftSelectors';
import { draftRemoved } from '../../store/messages/draftsSlice';
import { useInitialContent } from './useInitialContent';

/** The form's values live in the stored draft, so every edit is saved at once. */
export function useDraft(context: DraftContext) {
  const { messages } = useServices();
  const dispatch = useAppDispatch();
  const address = { profileId: useProfileId(), key: getDraftKey(context) };
  const draft = useAppSelector((state) => selectDraft(state, address));
  const initialContent = useInitialContent(context);
  /** Set while the content exceeds the size limit of the drafts. */
  const [unsavedContent, setUnsavedContent] = useState<OutgoingMessage | null>(null);
  const [hasEditedRecipients, setHasEditedRecipients] = useState(false);

  const latestContent = unsavedContent ?? draft?.content ?? initialContent;
  // The address book can supply the suggested recipient after the user has started typing.
  const content =
    hasEditedRecipients || latestContent.recipients.length > 0
      ? latestContent
      : { ...latestContent, recipients: initialContent.recipients };

  function saveContent(nextContent: OutgoingMessage): boolean {
    const isSaved = messages.saveDraft(address.profileId, context, nextContent);
    setUnsavedContent(isSaved ? null : nextContent);
    return isSaved;
  }

  function discardDraft(): void {
    dispatch(draftRemoved(address));
    setUnsavedContent(null);
  }

  function updateContent(fields: Partial<OutgoingMessage>): void {
    const nextContent = { ...content, ...fields };
    if (fields.recipients) setHasEditedRecipients(true);
    if (isEqual(nextContent, initialContent) && !draft?.unconfirmedAttempt) discardDraft();
    else saveContent(nextContent);
  }

  const isOverLimit = unsavedContent !== null;
  return { address, draft, content, isOverLimit, updateContent, saveContent, discardDraft };
}
