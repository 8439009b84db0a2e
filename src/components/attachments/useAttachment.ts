import { useNavigation } from '@react-navigation/native';
import { skipToken, useIsFetching, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Attachment } from '../../domain/model';
import {
  getDownloadQueryKey,
  getProgressQueryKey,
  MAX_ATTACHMENT_MEGABYTES,
  STORED_FILES_QUERY_KEY,
  type AttachmentLocation,
  type DownloadFailure,
} from '../../services/attachments/attachmentService';
import { useServices } from '../../services/ServicesContext';
import { useProfileId } from '../app/ProfileScope';
import { useReloginAction } from '../app/useReloginAction';
import { useAppToast } from '../feedback/ToastProvider';

type AttachmentState = 'remote' | 'downloading' | 'stored';

export function useAttachment(attachment: Attachment) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useAppToast();
  const { attachments, queryClient } = useServices();
  const profileId = useProfileId();
  const reloginAction = useReloginAction(profileId);

  const downloadFilter = { queryKey: getDownloadQueryKey(profileId, attachment.id) };
  const isDownloading = useIsFetching(downloadFilter) > 0;
  const { data: isStored } = useQuery({
    queryKey: [...STORED_FILES_QUERY_KEY, profileId, attachment.id],
    queryFn: () => attachments.checkIsStored(profileId, attachment),
  });
  const { data: progress } = useQuery<number | null>({
    queryKey: getProgressQueryKey(profileId, attachment.id),
    queryFn: skipToken,
  });

  function reportFailure(failure: DownloadFailure | 'viewer'): void {
    const message = t(`messages.attachments.failures.${failure}`, {
      maxMegabytes: MAX_ATTACHMENT_MEGABYTES,
    });
    if (failure === 'tooLarge') showToast(message);
    else if (failure === 'needsRelogin') showToast(message, reloginAction);
    else showToast(message, { label: t('common.actions.retry'), onPress: openAttachment });
  }

  function openLocation(location: AttachmentLocation): void {
    attachments.openLocation(location).catch(() => reportFailure('viewer'));
  }

  async function openAttachment(): Promise<void> {
    if (queryClient.isFetching(downloadFilter) > 0) return;
    const outcome = await attachments.downloadAttachment(profileId, attachment);
    if (outcome.kind === 'profileRemoved') return;
    if (outcome.kind === 'failed') return reportFailure(outcome.failure);
    if (navigation.isFocused()) return openLocation(outcome);
    // A viewer must not cover the screen that the user has moved on to.
    showToast(t('messages.attachments.downloaded', { name: attachment.name }), {
      label: t('common.actions.open'),
      onPress: () => openLocation(outcome),
    });
  }

  const pendingState = isDownloading ? 'downloading' : 'remote';
  const state: AttachmentState = isStored ? 'stored' : pendingState;
  return { state, progress: progress ?? undefined, openAttachment } as const;
}
