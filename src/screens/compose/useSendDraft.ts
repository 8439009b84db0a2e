import { useNavigation } from '@react-navigation/native';
import { useIsFetching, useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppToast } from '../../components';
import type { OutgoingMessage } from '../../domain/model';
import {
  getSendQueryKey,
  type SendFailure,
  type SendOutcome,
} from '../../services/messages/draftSender';
import { useServices } from '../../services/ServicesContext';
import { selectDraft } from '../../store/messages/draftSelectors';
import type { DraftAddress } from '../../store/messages/draftsSlice';

interface SendCommand {
  action: 'send' | 'resend' | 'checkDelivery';
  /** Stays on the screen while it closes, when the draft no longer exists. */
  content: OutgoingMessage;
}

export function describeSendFailure(failure: SendFailure, t: TFunction): string {
  const reason =
    failure === 'offline' || failure === 'storage'
      ? t(`messages.compose.failures.${failure}`)
      : t(`sync.failures.${failure}`);
  return t('messages.compose.notSent', { reason });
}

export function useSendDraft(address: DraftAddress) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useAppToast();
  const { messages, device, store, queryClient } = useServices();
  const isRequestRunning = useIsFetching({ queryKey: getSendQueryKey(address) }) > 0;

  function announceOutcome(outcome: SendOutcome, { action }: SendCommand): void {
    if (outcome.status === 'sent') {
      device.haptics.playLightImpact();
      showToast(t('messages.compose.sent'));
    } else if (outcome.status === 'failed') {
      if (!navigation.isFocused()) showToast(describeSendFailure(outcome.failure, t));
    } else if (action === 'checkDelivery' || !navigation.isFocused()) {
      showToast(t(`messages.compose.checkResults.${outcome.risk}`));
    }
  }

  const { mutate, reset, data, variables, isPending } = useMutation({
    mutationFn: ({ action }: SendCommand) =>
      action === 'checkDelivery'
        ? messages.checkDelivery(address)
        : messages.sendDraft(address, { isResendConfirmed: action === 'resend' }),
    onSuccess: announceOutcome,
  });
  const isSent = data?.status === 'sent';

  // Joins a request from an earlier visit, so that a sent message is not offered for sending again.
  const { profileId, key } = address;
  useEffect(() => {
    const draft = selectDraft(store.getState(), { profileId, key });
    if (draft && queryClient.isFetching({ queryKey: getSendQueryKey(draft) }) > 0) {
      mutate({ action: 'checkDelivery', content: draft.content });
    }
  }, [store, queryClient, mutate, profileId, key]);

  return {
    runCommand: mutate,
    clearOutcome: reset,
    outcome: data,
    isSent,
    isLocked: isRequestRunning || isPending || isSent,
    submittedContent: isPending || isSent ? variables?.content : undefined,
  };
}
