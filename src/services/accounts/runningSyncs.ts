import type { QueryClient } from '@tanstack/react-query';

import { getSyncQueryKey } from '../sync/journalSyncService';

/** Resolves when the syncs that the profiles are running now have ended. It never rejects. */
export async function waitForSyncs(queryClient: QueryClient, profileIds: string[]): Promise<void> {
  const queries = profileIds.flatMap((profileId) =>
    queryClient
      .getQueryCache()
      .findAll({ queryKey: getSyncQueryKey(profileId), fetchStatus: 'fetching' }),
  );
  await Promise.allSettled(queries.map(({ promise }) => promise));
}
