import { useIsFetching, useMutation } from '@tanstack/react-query';

import { useServices } from '../../services/ServicesContext';
import { getSyncQueryKey } from '../../services/sync/journalSyncService';
import { useProfileId } from './ProfileScope';

/** For pull-to-refresh and Retry. `isRefreshing` covers only a refresh that this hook started. */
export function useRefresh() {
  const { refresh } = useServices();
  const profileId = useProfileId();
  const { mutate, isPending } = useMutation({
    mutationFn: () => refresh.refreshProfiles([profileId], true),
  });
  return { isRefreshing: isPending, onRefresh: () => mutate() };
}

/** True during any sync or on-demand load of the profile. */
export function useIsSyncing(): boolean {
  return useIsFetching({ queryKey: getSyncQueryKey(useProfileId()) }) > 0;
}
