import { useTranslation } from 'react-i18next';

import { selectSyncProblem } from '../../store/accounts/accountSelectors';
import { useAppSelector } from '../../store/hooks';
import { Banner } from '../feedback/Banner';
import { useProfileId } from './ProfileScope';
import { useRefresh } from './useRefresh';
import { useResourceStatus, type ResourceProps } from './useResourceStatus';

/** Goes above stored records: says when they alone are out of date, or partly unreadable. */
export function ResourceNotice({
  resource,
  weekStart,
  onRetry,
  className,
}: ResourceProps & { className?: string }) {
  const { t } = useTranslation();
  const profileId = useProfileId();
  const status = useResourceStatus(resource, weekStart);
  const hasSyncBanner = useAppSelector((state) => selectSyncProblem(state, profileId) !== null);
  const { onRefresh } = useRefresh();

  if (status.state === 'pending') return null;
  const isOutdated = status.state !== 'loaded' || status.failureKind !== null;
  if (isOutdated && !hasSyncBanner) {
    const action = { label: t('common.actions.retry'), onPress: onRetry ?? onRefresh };
    const message = t('sync.banners.outdated');
    return <Banner variant="warning" message={message} action={action} className={className} />;
  }
  if (status.state === 'loaded' && status.hasUnreadableRecords) {
    return <Banner variant="info" message={t('sync.banners.unreadable')} className={className} />;
  }
  return null;
}
