import { createContext, use, type PropsWithChildren } from 'react';

import type { Profile } from '../../domain/model';
import { selectActiveProfileId, selectProfile } from '../../store/accounts/accountSelectors';
import { useAppSelector } from '../../store/hooks';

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
