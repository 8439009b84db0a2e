import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { EmptyState, SkeletonRows } from '../../components';
import { isLoginRefusal } from '../../domain/sync/failures';
import { toJournalFailure } from '../../journals/journalError';
import { useAppSelector } from '../../store/hooks';

/** Why there is no sibling to select. */
export function SiblingPlaceholder({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation();
  const isOnline = useAppSelector((state) => state.status.isOnline);

  if (query.isFetching) return <SkeletonRows rowCount={2} />;
  if (!query.error) {
    return (
      <EmptyState
        title={t('accounts.sibling.noneTitle')}
        message={t('accounts.sibling.noneMessage')}
      />
    );
  }
  const { kind } = toJournalFailure(query.error);
  const retryAction = { label: t('common.actions.retry'), onPress: () => void query.refetch() };
  return (
    <EmptyState
      variant={isOnline ? 'failed' : 'offline'}
      message={isOnline ? t(`sync.failures.${kind}`) : t('accounts.errors.unreachableAdvice')}
      action={isLoginRefusal(kind) ? undefined : retryAction}
    />
  );
}
