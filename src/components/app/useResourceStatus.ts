import { shallowEqual } from 'react-redux';

import type { DateString, Resource } from '../../domain/model';
import type { ResourceStatus } from '../../domain/sync/resourceStatus';
import { useAppSelector } from '../../store/hooks';
import { selectResourceStatus } from '../../store/journal/journalSelectors';
import { useProfileId } from './ProfileScope';

export interface ResourceProps {
  resource: Resource;
  /** Narrows `lessons` to one week. */
  weekStart?: DateString;
  /** Replaces the default, a refresh of the whole profile. */
  onRetry?: () => void;
}

export function useResourceStatus(resource: Resource, weekStart?: DateString): ResourceStatus {
  const profileId = useProfileId();
  return useAppSelector(
    (state) => selectResourceStatus(state, profileId, resource, weekStart),
    shallowEqual,
  );
}
