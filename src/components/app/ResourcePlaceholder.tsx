import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectSyncProblem } from '../../store/accounts/accountSelectors';
import { useAppSelector } from '../../store/hooks';
import { EmptyState } from '../feedback/EmptyState';
import { SkeletonRows } from '../feedback/SkeletonRows';
import { useProfile } from './ProfileScope';
import { UnavailableState } from './UnavailableState';
import { useIsSyncing, useRefresh } from './useRefresh';
import { useReloginAction } from './useReloginAction';
import { useResourceStatus, type ResourceProps } from './useResourceStatus';

interface ResourcePlaceholderProps extends ResourceProps {
  /** Shown when the journal really has no records. */
  emptyState: ReactNode;
  skeleton?: ReactNode;
}

/** Goes in place of a list that has no records, and says why it has none. */
export function ResourcePlaceholder({
  resource,
  weekStart,
  onRetry,
  emptyState,
  skeleton = <SkeletonRows />,
}: ResourcePlaceholderProps) {
  const { t } = useTranslation();
  const profile = useProfile();
  const status = useResourceStatus(resource, weekStart);
  const problem = useAppSelector((state) => selectSyncProblem(state, profile.id));
  const isSyncing = useIsSyncing();
  const reloginAction = useReloginAction(profile.id);
  const { onRefresh } = useRefresh();
  const retryAction = { label: t('common.actions.retry'), onPress: onRetry ?? onRefresh };

  if (status.state === 'unavailable') {
    return <UnavailableState reason={status.reason} onRetry={retryAction.onPress} />;
  }
  if (status.state === 'loaded' && !status.hasUnreadableRecords) return emptyState;
  if (!profile.isEnrolled) return <EmptyState message={t('sync.placeholders.notEnrolled')} />;
  if (problem === 'needsRelogin') {
    const message = t('sync.placeholders.needsRelogin');
    return <EmptyState variant="failed" message={message} action={reloginAction} />;
  }
  if (problem === 'offline') {
    return <EmptyState variant="offline" message={t('sync.placeholders.offline')} />;
  }

  const failureKind =
    status.state === 'pending'
      ? profile.lastFailureKind
      : (status.failureKind ?? 'malformedResponse');
  if (isSyncing || failureKind === null) return skeleton;
  return (
    <EmptyState variant="failed" message={t(`sync.failures.${failureKind}`)} action={retryAction} />
  );
}
