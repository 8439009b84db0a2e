import { createSelector } from '@reduxjs/toolkit';

import type { DateString, Resource, ScopeState } from '../../domain/model';
import {
  EMPTY_COLLECTIONS,
  type CollectionName,
  type Collections,
} from '../../domain/sync/collections';
import { isUnavailability } from '../../domain/sync/failures';
import { getResourceStatus, type ResourceStatus } from '../../domain/sync/resourceStatus';
import { selectIsEnrolled, selectProfile } from '../accounts/accountSelectors';
import type { RootState } from '../rootReducer';

/** The records are sorted as `COLLECTION_ORDERS` says, and span every stored school year. */
export function selectCollection<Name extends CollectionName>(
  state: RootState,
  profileId: string,
  name: Name,
): Collections[Name] {
  return (state.journal[profileId] ?? EMPTY_COLLECTIONS)[name];
}

/** Returns `selectCollection` for one `name`, as an input of `createSelector`. */
export function createCollectionSelector<Name extends CollectionName>(name: Name) {
  return (state: RootState, profileId: string) => selectCollection(state, profileId, name);
}

export function selectIsJournalLoaded(state: RootState, profileId: string): boolean {
  return profileId in state.journal;
}

export function selectScope(
  state: RootState,
  profileId: string,
  scopeKey: string,
): ScopeState | undefined {
  return selectCollection(state, profileId, 'scopes').find(({ id }) => id === scopeKey);
}

/** The last sync of an ended enrolment is refused, which says nothing about its stored records. */
function omitLastFailures(scopes: ScopeState[]): ScopeState[] {
  return scopes.flatMap((scope) => {
    if (scope.loadedAt !== null) return { ...scope, failure: null };
    return scope.failure && isUnavailability(scope.failure.kind) ? scope : [];
  });
}

/** With `weekStart`, the status of that timetable week alone. Compare results with `shallowEqual`. */
export const selectResourceStatus: (
  state: RootState,
  profileId: string,
  resource: Resource,
  weekStart?: DateString,
) => ResourceStatus = createSelector(
  [
    createCollectionSelector('scopes'),
    (state: RootState, profileId: string) => selectProfile(state, profileId)?.features,
    selectIsEnrolled,
    (_state: RootState, _profileId: string, resource: Resource) => resource,
    (_state: RootState, _profileId: string, _resource: Resource, weekStart?: DateString) =>
      weekStart,
  ],
  (scopes, features, isEnrolled, resource, weekStart): ResourceStatus => {
    if (!features?.includes(resource)) return { state: 'unavailable', reason: 'notOffered' };
    const resourceScopes = scopes.filter(
      (scope) => scope.resource === resource && (!weekStart || scope.weekStart === weekStart),
    );
    return getResourceStatus(isEnrolled ? resourceScopes : omitLastFailures(resourceScopes));
  },
);

export function selectIsResourceAvailable(state: RootState, profileId: string, resource: Resource) {
  return selectResourceStatus(state, profileId, resource).state !== 'unavailable';
}
