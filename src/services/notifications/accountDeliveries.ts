import { millisecondsInDay } from 'date-fns/constants';

import { groupByKey } from '../../domain/collections';
import type { Profile } from '../../domain/model';
import { joinParts } from '../../domain/text';
import { selectAccount, selectProfiles } from '../../store/accounts/accountSelectors';
import { selectProfileLog } from '../../store/notifications/notificationSelectors';
import type { RootState } from '../../store/rootReducer';
import type { Localizer } from '../../translations/localizer';
import { createLogActions, type Delivery } from './delivery';
import { formatFirstNames } from './describeChange';

const STALE_SYNC_AGE_MS = 3 * millisecondsInDay;

function needsRelogin(state: RootState, { accountId }: Profile): boolean {
  return selectAccount(state, accountId)?.status === 'needsRelogin';
}

const getSyncTime = (profile: Profile) => profile.lastSyncAt ?? profile.createdAt;

/** One per account that needs a login. */
export function findReloginDeliveries(state: RootState, { t }: Localizer): Delivery[] {
  const profilesByAccountId = groupByKey(
    selectProfiles(state).filter((profile) => profile.isEnrolled && needsRelogin(state, profile)),
    ({ accountId }) => accountId,
  );
  return [...profilesByAccountId]
    .filter(([, profiles]) =>
      profiles.some(({ id }) => !selectProfileLog(state, id).isReloginNotified),
    )
    .map(([accountId, profiles]) => ({
      ...createLogActions(profiles, { isReloginNotified: true }, { isReloginNotified: false }),
      content: {
        type: 'account',
        identifier: `relogin ${accountId}`,
        title: joinParts([formatFirstNames(profiles), t('notifications.relogin.title')]),
        body: t('notifications.relogin.body'),
        link: { target: 'profile', profileId: profiles[0].id },
      },
    }));
}

/** One per profile that should sync by itself, and has not for three days. */
export function findStaleSyncDeliveries(
  state: RootState,
  { t }: Localizer,
  isSyncing: (profileId: string) => boolean,
): Delivery[] {
  if (state.settings.syncMinutes === 'manual') return [];
  return selectProfiles(state)
    .filter((profile) => profile.isEnrolled && !needsRelogin(state, profile))
    .filter((profile) => Date.now() - getSyncTime(profile) >= STALE_SYNC_AGE_MS)
    .filter((profile) => selectProfileLog(state, profile.id).staleSyncAt !== getSyncTime(profile))
    .filter(({ id }) => !isSyncing(id))
    .map((profile) => ({
      ...createLogActions([profile], { staleSyncAt: getSyncTime(profile) }, { staleSyncAt: null }),
      content: {
        type: 'account',
        identifier: `staleSync ${profile.id}`,
        title: joinParts([formatFirstNames([profile]), t('notifications.staleSync.title')]),
        body: t('notifications.staleSync.body'),
        link: { target: 'home', profileId: profile.id },
      },
    }));
}
