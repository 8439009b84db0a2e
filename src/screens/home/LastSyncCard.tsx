import { upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Banner, Card, IconButton, IconTile, ListRow } from '../../components';
import { useProfile } from '../../components/app/ProfileScope';
import { useToday } from '../../components/app/useClock';
import { useIsSyncing, useRefresh } from '../../components/app/useRefresh';
import { toSchoolDate, toSchoolTime } from '../../domain/schoolTime';
import { selectSyncProblem } from '../../store/accounts/accountSelectors';
import { useAppSelector } from '../../store/hooks';
import { useFormatters } from '../../translations/useFormatters';

export function LastSyncCard() {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime } = useFormatters();
  const today = useToday();
  const { id: profileId, lastSyncAt, isEnrolled } = useProfile();
  const problem = useAppSelector((state) => selectSyncProblem(state, profileId));
  const isSyncing = useIsSyncing();
  const { onRefresh } = useRefresh();

  function formatLastSync(): string {
    if (lastSyncAt === null) return t(`home.lastSync.${isSyncing ? 'inProgress' : 'never'}`);
    const day = upperFirst(formatRelativeDay(toSchoolDate(lastSyncAt), today));
    return `${day}, ${formatTime(toSchoolTime(lastSyncAt))}`;
  }

  return (
    <Card isPadded={false} className="mt-2">
      <ListRow
        title={t('home.lastSync.title')}
        detail={formatLastSync()}
        leading={
          <IconTile
            icon={problem ? 'sync-problem' : 'cloud-done'}
            tint={problem ? 'amber' : 'teal'}
          />
        }
        trailingControl={
          isEnrolled && (
            <IconButton
              variant="plain"
              icon="refresh"
              color="text"
              label={t('home.lastSync.refresh')}
              isLoading={isSyncing}
              isDisabled={problem === 'needsRelogin'}
              onPress={onRefresh}
            />
          )
        }
      />
      {problem === 'offline' && (
        <Banner variant="offline" message={t('home.lastSync.offline')} className="mx-4 mb-4" />
      )}
    </Card>
  );
}
