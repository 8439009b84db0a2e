import { useTranslation } from 'react-i18next';

import { toSchoolDate } from '../../domain/schoolTime';
import { useServices } from '../../services/ServicesContext';
import { selectSyncProblem } from '../../store/accounts/accountSelectors';
import { useAppSelector } from '../../store/hooks';
import { useFormatters } from '../../translations/useFormatters';
import { Banner } from '../feedback/Banner';
import { useProfile } from './ProfileScope';
import { useToday } from './useClock';
import { useRefresh } from './useRefresh';
import { useReloginAction } from './useReloginAction';

/** Reports why the profile's data is not fresh, or that the phone could not store it. */
export function SyncBanner({ className }: { className?: string }) {
  const { t } = useTranslation();
  const { persistence } = useServices();
  const { formatTimestamp } = useFormatters();
  const today = useToday();
  const { id: profileId, lastSyncAt, lastFailureKind } = useProfile();
  const problem = useAppSelector((state) => selectSyncProblem(state, profileId));
  const hasWriteFailure = useAppSelector((state) => state.status.hasWriteFailure);
  const reloginAction = useReloginAction(profileId);
  const { onRefresh } = useRefresh();
  const retryLabel = t('common.actions.retry');

  if (hasWriteFailure) {
    const action = { label: retryLabel, onPress: () => void persistence.saveAll() };
    const message = t('common.saveFailed');
    return <Banner variant="error" message={message} action={action} className={className} />;
  }
  if (problem === null) return null;
  if (problem === 'needsRelogin') {
    const message = t('sync.banners.needsRelogin');
    return (
      <Banner variant="warning" message={message} action={reloginAction} className={className} />
    );
  }

  const sentences: string[] = [
    problem === 'offline' || problem === 'error'
      ? t(`sync.banners.${problem}`)
      : t(`sync.failures.${lastFailureKind ?? problem}`),
  ];
  if (lastSyncAt !== null) {
    const key = toSchoolDate(lastSyncAt) === today ? 'lastSyncedToday' : 'lastSynced';
    sentences.push(t(`sync.banners.${key}`, { time: formatTimestamp(lastSyncAt, today) }));
  }
  return (
    <Banner
      variant={problem === 'error' ? 'error' : 'offline'}
      message={sentences.join(' ')}
      action={problem === 'offline' ? undefined : { label: retryLabel, onPress: onRefresh }}
      className={className}
    />
  );
}
