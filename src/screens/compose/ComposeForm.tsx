import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, ConfirmDialog, IconButton, ScrollScreen, Text } from '../../components';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { DiscardDraftDialog } from '../../components/messages/DiscardDraftDialog';
import { findDraftErrors, type DraftContext } from '../../domain/messages/draft';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { ComposeFields } from './ComposeFields';
import { ComposeHeader } from './ComposeHeader';
import { OriginalMessageCard } from './OriginalMessageCard';
import { SendStatusBanner } from './SendStatusBanner';
import { useDraft } from './useDraft';
import { useOriginalMessage } from './useInitialContent';
import { useSendDraft } from './useSendDraft';

export function ComposeForm({ context }: { context: DraftContext }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { messages } = useServices();
  const original = useOriginalMessage(context);
  const editor = useDraft(context);
  const { address, draft, isOverLimit } = editor;
  const sending = useSendDraft(address);
  const { outcome, isSent, isLocked } = sending;
  const hasWriteFailure = useAppSelector((state) => state.status.hasWriteFailure);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const isUnsaved = isOverLimit || (draft !== undefined && hasWriteFailure);
  const { discardDialog, allowLeaving } = useDiscardGuard(isUnsaved);
  const content = sending.submittedContent ?? editor.content;
  const maxRecipientCount = messages.getMaxRecipientCount(address.profileId);
  const isReply = context.replyToMessageId !== undefined;
  const omitsAttachments = !isReply && (original?.body.attachments.length ?? 0) > 0;

  // A notification can cover this screen during the request, and `goBack` closes the top screen.
  useFocusEffect(
    useCallback(() => {
      if (isSent) navigation.goBack();
    }, [isSent, navigation]),
  );

  function submitForm(): void {
    Keyboard.dismiss();
    setWasSubmitted(true);
    const isValid = Object.keys(findDraftErrors(content, maxRecipientCount)).length === 0;
    if (isValid && editor.saveContent(content)) sending.runCommand({ action: 'send', content });
  }

  function discardAndClose(): void {
    setIsConfirmingDiscard(false);
    editor.discardDraft();
    allowLeaving();
    navigation.goBack();
  }

  // It sits by the Send button only until the next edit, when the keyboard needs that space.
  const statusBanner = (
    <SendStatusBanner
      outcome={outcome}
      isOverLimit={isOverLimit}
      isDeliveryUnknown={Boolean(draft?.unconfirmedAttempt) && !isLocked}
      onCheckDelivery={() => sending.runCommand({ action: 'checkDelivery', content })}
    />
  );

  return (
    <ScrollScreen
      header={
        <ComposeHeader
          context={context}
          action={
            draft && (
              <IconButton
                icon="delete-outline"
                label={t('messages.drafts.discard')}
                isDisabled={isLocked}
                onPress={() => setIsConfirmingDiscard(true)}
              />
            )
          }
        />
      }
      footer={
        <>
          {outcome && statusBanner}
          <Button
            icon="send"
            label={t('common.actions.send')}
            isLoading={isLocked}
            onPress={submitForm}
          />
        </>
      }
    >
      {!outcome && statusBanner}
      <ComposeFields
        content={content}
        errors={wasSubmitted ? findDraftErrors(content, maxRecipientCount) : {}}
        maxRecipientCount={maxRecipientCount}
        isDisabled={isLocked}
        textHint={omitsAttachments ? t('messages.compose.attachmentsNotForwarded') : undefined}
        onChange={(fields) => {
          sending.clearOutcome();
          editor.updateContent(fields);
        }}
      />
      {isReply && original && (
        <OriginalMessageCard
          original={original}
          replyText={content.text}
          isDisabled={isLocked}
          onChangeText={(text) => editor.updateContent({ text })}
        />
      )}
      {draft && !isUnsaved && (
        <Text variant="detail" className="px-1">
          {t('messages.compose.draftSaved')}
        </Text>
      )}
      {outcome?.status === 'confirmationRequired' && (
        <ConfirmDialog
          isVisible
          title={t('messages.compose.resend.title')}
          message={t(`messages.compose.resend.${outcome.risk}`)}
          confirmLabel={t('messages.compose.resend.confirm')}
          onConfirm={() => sending.runCommand({ action: 'resend', content })}
          onCancel={sending.clearOutcome}
        />
      )}
      <DiscardDraftDialog
        isVisible={isConfirmingDiscard}
        onConfirm={discardAndClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
      {discardDialog}
    </ScrollScreen>
  );
}
