import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/app/BackHeader';
import { useProfile } from '../../components/app/ProfileScope';
import type { DraftContext } from '../../domain/messages/draft';

function getTitleKey({ replyToMessageId, forwardMessageId }: DraftContext) {
  if (replyToMessageId !== undefined) return 'messages.compose.replyTitle';
  return forwardMessageId === undefined
    ? 'messages.compose.title'
    : 'messages.compose.forwardTitle';
}

/** Names the profile whose mailbox sends the message. */
export function ComposeHeader({ context, action }: { context: DraftContext; action?: ReactNode }) {
  const { t } = useTranslation();
  const { studentName, role } = useProfile();
  return (
    <BackHeader
      backKind="close"
      title={t(getTitleKey(context))}
      subtitle={`${studentName} · ${t(`common.roles.${role}`)}`}
      action={action}
    />
  );
}
