import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  EmptyState,
  ProgressBar,
  RichTextView,
  ScrollScreen,
  SectionHeader,
  Text,
} from '../../components';
import { BackHeader } from '../../components/app/BackHeader';
import { useProfile } from '../../components/app/ProfileScope';
import { useOpenUrl } from '../../components/app/useOpenUrl';
import { AttachmentList } from '../../components/attachments/AttachmentList';
import { ELLIPSIS } from '../../domain/text';
import type { RootScreenProps } from '../../routes/routeParams';
import { useServices } from '../../services/ServicesContext';
import { selectProfileAccount } from '../../store/accounts/accountSelectors';
import { useAppSelector } from '../../store/hooks';
import {
  selectCanSendMessages,
  selectMessage,
  selectMessageBody,
} from '../../store/messages/messageSelectors';
import { MessageActions } from './MessageActions';
import { MessageHeaders } from './MessageHeaders';
import { OpenFailureBanner } from './OpenFailureBanner';

function markAsTruncated(preview: string): string {
  return preview.endsWith(ELLIPSIS) ? preview : preview + ELLIPSIS;
}

/** Opens the message in the journal, and again when the connection or the login returns. */
function useOpenMessage(profileId: string, messageId: string, isListed: boolean) {
  const { messages } = useServices();
  const isReachable = useAppSelector(
    (state) =>
      state.status.isOnline && selectProfileAccount(state, profileId)?.status !== 'needsRelogin',
  );
  const { mutate, data, isPending } = useMutation({
    mutationFn: () => messages.openMessage(profileId, messageId),
  });
  useEffect(() => mutate(), [mutate, messageId, isListed, isReachable]);
  return { failure: data ?? null, isPending, retryOpening: () => mutate() };
}

export function MessageScreen({ route }: RootScreenProps<'Message'>) {
  const { messageId } = route.params;
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { id: profileId, studentName } = useProfile();
  const message = useAppSelector((state) => selectMessage(state, profileId, messageId));
  const body = useAppSelector((state) => selectMessageBody(state, profileId, messageId));
  const canSend = useAppSelector((state) => selectCanSendMessages(state, profileId));
  const { failure, isPending, retryOpening } = useOpenMessage(profileId, messageId, !!message);
  const header = <BackHeader title={t('messages.message.title')} subtitle={studentName} />;

  if (!message) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          variant="unavailable"
          title={t('messages.message.missingTitle')}
          message={t('messages.message.missing')}
        />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen header={header} footer={body && canSend && <MessageActions body={body} />}>
      {failure && <OpenFailureBanner failure={failure} hasBody={!!body} onRetry={retryOpening} />}
      <Card className="gap-4">
        <MessageHeaders message={message} recipientNames={(body ?? message).recipientNames} />
        <View className="h-px bg-divider" />
        {body && body.content.length > 0 ? (
          <RichTextView content={body.content} onLinkPress={openUrl} />
        ) : (
          <Text selectable className="text-muted">
            {body ? t('messages.message.emptyBody') : markAsTruncated(message.preview)}
          </Text>
        )}
        {!body && isPending && <ProgressBar label={t('messages.message.loading')} />}
      </Card>
      {body && body.attachments.length > 0 && (
        <>
          <SectionHeader title={t('messages.attachments.title')} />
          <AttachmentList attachments={body.attachments} />
        </>
      )}
      {body?.reply === null && message.folder === 'inbox' && (
        <Text variant="detail" className="px-1">
          {t('messages.message.replyForbidden')}
        </Text>
      )}
    </ScrollScreen>
  );
}
