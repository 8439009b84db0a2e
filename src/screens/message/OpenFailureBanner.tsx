import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { useReloginAction } from '../../components/app/useReloginAction';
import type { RequestFailure } from '../../services/messages/requestFailure';

interface OpenFailureBannerProps {
  failure: RequestFailure;
  hasBody: boolean;
  onRetry: () => void;
}

/** Says why the message is incomplete, or is still unread in the journal. */
export function OpenFailureBanner({ failure, hasBody, onRetry }: OpenFailureBannerProps) {
  const { t } = useTranslation();
  const reloginAction = useReloginAction(useProfileId());

  if (failure === 'offline') {
    return hasBody ? null : (
      <Banner variant="offline" message={t('messages.message.previewOffline')} />
    );
  }
  const message = hasBody
    ? t('messages.message.stillUnread')
    : t('messages.message.previewFailed', { reason: t(`sync.failures.${failure}`) });
  const retryAction = { label: t('common.actions.retry'), onPress: onRetry };
  const action = failure === 'invalidLogin' ? reloginAction : retryAction;
  return <Banner variant="warning" message={message} action={action} />;
}
