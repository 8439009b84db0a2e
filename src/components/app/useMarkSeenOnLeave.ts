import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import type { ChangeKind } from '../../domain/model';
import { changesSeen } from '../../store/changes/changesSlice';
import { useAppDispatch } from '../../store/hooks';
import { useProfileId } from './ProfileScope';

/**
 * Clears the "New" marks of `recordIds` (omitted: of the whole kind) when the user leaves the
 * screen, so that they stay visible while the user looks at them.
 */
export function useMarkSeenOnLeave(kind: ChangeKind, recordIds?: readonly string[]): void {
  const dispatch = useAppDispatch();
  const profileId = useProfileId();
  const latestRecordIds = useRef(recordIds);

  useEffect(() => {
    latestRecordIds.current = recordIds;
  }, [recordIds]);

  useFocusEffect(
    useCallback(
      () => () =>
        void dispatch(changesSeen({ profileId, kind, recordIds: latestRecordIds.current })),
      [dispatch, profileId, kind],
    ),
  );
}
