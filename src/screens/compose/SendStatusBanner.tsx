import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { useReloginAction } from '../../components/app/useReloginAction';
import type { SendOutcome } from '../../services/messages/draftSender';
import { useAppSelector } from '../../store/hooks';
import { describeSendFailure } from './useSendDraft';

interface SendStatusBannerProps {
  outcome: SendOutcome | undefined;
  isOverLimit: boolean;
  isDeliveryUnknown: boolean;
  onCheckDelivery: () => void;
}

/** Shows the most urgent problem of the draft, if it has one. */
export function SendStatusBanner({
  outcome,
  isOverLimit,
  isDeliveryUnknown,
  onCheckDelivery,
}: SendStatusBannerProps) {
  const { t } = useTranslation();
  const reloginAction = useReloginAction(useProfileId());
  const hasWriteFailure = useAppSelector((state) => state.status.hasWriteFailure);

  if (isOverLimit) return <Banner variant="error" message={t('messages.drafts.limitReached')} />;
  if (outcome?.status === 'failed') {
    return (
      <Banner
        variant="error"
        message={describeSendFailure(outcome.failure, t)}
        action={outcome.failure === 'invalidLogin' ? reloginAction : undefined}
      />
    );
  }
  if (isDeliveryUnknown) {
    return (
      <Banner
        variant="warning"
        message={t('messages.compose.deliveryUnknown')}
        action={{ label: t('messages.compose.checkSent'), onPress: onCheckDelivery }}
      />
    );
  }
  if (hasWriteFailure) return <Banner variant="error" message={t('common.saveFailed')} />;
  return null;
}
