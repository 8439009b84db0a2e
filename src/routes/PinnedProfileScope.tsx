import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type PropsWithChildren } from 'react';

import { ExistingProfileScope } from '../components/accounts/ExistingProfileScope';
import { selectActiveProfileId } from '../store/accounts/accountSelectors';
import { profileActivated } from '../store/accounts/accountsSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';

/**
 * Keeps the profile that was active when the screen opened, even if a notification tap activates
 * another. Returning to the screen activates its profile again, for the screens that it opens.
 */
export function PinnedProfileScope({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const [profileId] = useState(useAppSelector(selectActiveProfileId));

  useFocusEffect(
    useCallback(() => {
      if (profileId) dispatch(profileActivated(profileId));
    }, [dispatch, profileId]),
  );

  return <ExistingProfileScope profileId={profileId ?? undefined}>{children}</ExistingProfileScope>;
}
