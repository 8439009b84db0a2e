import { useTranslation } from 'react-i18next';

import type { UnavailabilityReason } from '../../domain/sync/failures';
import { useServices } from '../../services/ServicesContext';
import { selectProfileAccount } from '../../store/accounts/accountSelectors';
import { useAppSelector } from '../../store/hooks';
import { useLanguage } from '../../translations/useLanguage';
import { EmptyState } from '../feedback/EmptyState';
import { useProfileId } from './ProfileScope';
import { useOpenUrl } from './useOpenUrl';

interface UnavailableStateProps {
  reason: UnavailabilityReason;
  onRetry: () => void;
}

export function UnavailableState({ reason, onRetry }: UnavailableStateProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const openUrl = useOpenUrl();
  const { sessions } = useServices();
  const profileId = useProfileId();
  const account = useAppSelector((state) => selectProfileAccount(state, profileId));
  const paidTier = account && sessions.getAdapter(account.systemType).paidTier;

  if (reason === 'notPublished') {
    return (
      <EmptyState
        variant="unavailable"
        icon="event-busy"
        title={t('sync.placeholders.notPublishedTitle')}
        message={t('sync.placeholders.notPublished')}
        action={{ label: t('sync.placeholders.checkAgain'), onPress: onRetry }}
      />
    );
  }
  if (reason === 'paidTier' && paidTier) {
    return (
      <EmptyState
        variant="unavailable"
        icon="lock"
        message={paidTier.notice[language]}
        action={{ label: t('sync.openSite'), onPress: () => openUrl(paidTier.url) }}
      />
    );
  }
  return <EmptyState variant="unavailable" message={t('sync.placeholders.notOffered')} />;
}
