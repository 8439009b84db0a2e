import { millisecondsInMinute } from 'date-fns/constants';
import { groupBy, sortBy } from 'es-toolkit';

import type { Profile, Timestamp } from '../../domain/model';
import { hasElapsed, isSyncDue } from '../../domain/sync/syncSchedule';
import {
  selectActiveProfileId,
  selectProfileAccount,
  selectProfiles,
} from '../../store/accounts/accountSelectors';
import type { NotificationService } from '../notifications/notificationService';
import type { ServiceContext } from '../serviceContext';
import type { SharingService } from '../sharing/sharingService';
import type { JournalSyncService } from './journalSyncService';

export type RefreshService = ReturnType<typeof createRefreshService>;

/** The least time between two scheduled attempts, so that a failing journal is not flooded. */
const RETRY_INTERVAL_MS = 10 * millisecondsInMinute;

interface RefreshDependencies {
  journalSync: JournalSyncService;
  sharing: SharingService;
  notifications: NotificationService;
}

/** A refresh is the journal sync and the class shares, followed by notifications and the widget. */
export function createRefreshService(
  { device, store }: ServiceContext,
  { journalSync, sharing, notifications }: RefreshDependencies,
) {
  const attemptTimes = new Map<string, Timestamp>();

  async function refreshGroup(profileIds: string[], isManual: boolean): Promise<void> {
    await Promise.all(
      profileIds.map(async (profileId) => {
        attemptTimes.set(profileId, Date.now());
        await journalSync.syncProfile(profileId, isManual);
        // After the journal, since a sync can reveal or change the class.
        await sharing.syncShares(profileId);
      }),
    );
    await Promise.allSettled([notifications.deliverPending(), device.widgetHost?.requestRedraw()]);
  }

  /** Never rejects: a failure is recorded in the store, where the banners read it. */
  async function refreshProfiles(profileIds: string[], isManual = false): Promise<void> {
    // Twins are notified together, and a slow journal does not delay another's notifications.
    const groups = groupBy(
      profileIds,
      (profileId) => selectProfileAccount(store.getState(), profileId)?.systemType ?? '',
    );
    await Promise.all(Object.values(groups).map((group) => refreshGroup(group, isManual)));
  }

  /** The active profile is first, so that its requests are first in each host's queue. */
  function getOrderedProfileIds(isIncluded: (profile: Profile) => boolean): string[] {
    const activeProfileId = selectActiveProfileId(store.getState());
    const profiles = selectProfiles(store.getState()).filter(isIncluded);
    return sortBy(profiles, [({ id }) => Number(id !== activeProfileId)]).map(({ id }) => id);
  }

  function isStale({ lastSyncAt }: Profile): boolean {
    return isSyncDue(lastSyncAt, store.getState().settings.syncMinutes, Date.now());
  }

  function isDue(profile: Profile): boolean {
    const attemptedAt = attemptTimes.get(profile.id) ?? null;
    return isStale(profile) && hasElapsed(attemptedAt, RETRY_INTERVAL_MS, Date.now());
  }

  function isStaleOrFailed(profile: Profile): boolean {
    return isStale(profile) || profile.lastSyncAt === null || profile.lastFailureKind !== null;
  }

  return {
    refreshProfiles,
    refreshAllProfiles: () => refreshProfiles(getOrderedProfileIds(() => true)),
    refreshDueProfiles: () => refreshProfiles(getOrderedProfileIds(isDue)),
    refreshAfterReconnection: () => refreshProfiles(getOrderedProfileIds(isStaleOrFailed)),
  };
}
