import { useFocusEffect } from '@react-navigation/native';
import { createContext, use, useCallback, useState, type PropsWithChildren } from 'react';

import type { Profile } from '../../domain/model';
import { selectActiveProfileId, selectProfile } from '../../store/accounts/accountSelectors';
import { profileActivated } from '../../store/accounts/accountsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

const ProfileContext = createContext<Profile | null>(null);
const ProfileIdContext = createContext<string | null>(null);

/** Renders nothing once the profile has been removed. */
export function ProfileScope({
  profileId,
  children,
}: PropsWithChildren<{ profileId: string | null }>) {
  const profile = useAppSelector((state) => (profileId ? selectProfile(state, profileId) : null));
  if (!profile) return null;
  return (
    <ProfileIdContext value={profile.id}>
      <ProfileContext value={profile}>{children}</ProfileContext>
    </ProfileIdContext>
  );
}

export function ActiveProfileScope({ children }: PropsWithChildren) {
  return <ProfileScope profileId={useAppSelector(selectActiveProfileId)}>{children}</ProfileScope>;
}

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

  return <ProfileScope profileId={profileId}>{children}</ProfileScope>;
}

/** Prefer this to `useProfile` in lists: a profile changes with every sync, its id never. */
export function useProfileId(): string {
  const profileId = use(ProfileIdContext);
  if (!profileId) throw new Error('useProfileId requires a ProfileScope');
  return profileId;
}

export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('useProfile requires a ProfileScope');
  return profile;
}
