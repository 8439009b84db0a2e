import type { SharedEvent } from '../../domain/model';
import type { CloudBackend } from '../../platform/cloud/cloudBackend';
import { selectProfiles } from '../../store/accounts/accountSelectors';
import { replaceClassEvents } from '../../store/agenda/classEventThunks';
import { selectSharingClassKey } from '../../store/agenda/sharingSelectors';
import type { ServiceContext } from '../serviceContext';
import { trackSignIn } from './signInStatus';

export interface ClassSnapshot {
  classKey: string;
  events: SharedEvent[];
  /** The cloud user of this phone, whose events are not reported as changes. */
  ownUid: string;
}

type GetLiveSnapshot = (classKey: string) => ClassSnapshot | undefined;

export function createClassSnapshots({ store, persistence }: ServiceContext, cloud: CloudBackend) {
  const pendingFetches = new Map<string, Promise<ClassSnapshot>>();

  function getClassProfileIds(classKey: string): string[] {
    const state = store.getState();
    return selectProfiles(state)
      .map(({ id }) => id)
      .filter((profileId) => selectSharingClassKey(state, profileId) === classKey);
  }

  /** Updates all profiles of the class at once, so that twins get one notification. */
  async function storeSnapshot({ classKey, events, ownUid }: ClassSnapshot): Promise<void> {
    await Promise.all(getClassProfileIds(classKey).map(persistence.loadJournal));
    const previousJournal = store.getState().journal;
    for (const profileId of getClassProfileIds(classKey)) {
      store.dispatch(replaceClassEvents(profileId, events, ownUid));
    }
    if (store.getState().journal !== previousJournal) await persistence.saveAll();
  }

  async function requestSnapshot(
    classKey: string,
    getLiveSnapshot: GetLiveSnapshot,
  ): Promise<ClassSnapshot> {
    const ownUid = await trackSignIn(store, cloud.signIn());
    const previousLiveSnapshot = getLiveSnapshot(classKey);
    const events = await cloud.fetchClassEvents(classKey);
    const liveSnapshot = getLiveSnapshot(classKey);
    // A snapshot that the listener delivered during the request can be newer than the response.
    if (liveSnapshot && liveSnapshot !== previousLiveSnapshot) return liveSnapshot;
    return { classKey, events, ownUid };
  }

  /** A call during a fetch of the same class joins that fetch. */
  function fetchSnapshot(
    classKey: string,
    getLiveSnapshot: GetLiveSnapshot,
  ): Promise<ClassSnapshot> {
    const pendingFetch =
      pendingFetches.get(classKey) ??
      requestSnapshot(classKey, getLiveSnapshot).finally(() => pendingFetches.delete(classKey));
    pendingFetches.set(classKey, pendingFetch);
    return pendingFetch;
  }

  return { fetchSnapshot, storeSnapshot };
}
