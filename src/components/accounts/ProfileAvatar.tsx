import type { ComponentProps } from 'react';

import { Avatar } from '..';
import type { Profile } from '../../domain/model';
import { selectProfiles } from '../../store/accounts/accountSelectors';
import { useAppSelector } from '../../store/hooks';
import { getProfileTint } from '../../theme/tints';

interface ProfileAvatarProps extends Pick<ComponentProps<typeof Avatar>, 'size'> {
  profile: Pick<Profile, 'id' | 'studentName'>;
}

export function ProfileAvatar({ profile, size }: ProfileAvatarProps) {
  const tint = useAppSelector((state) =>
    getProfileTint(selectProfiles(state).findIndex(({ id }) => id === profile.id)),
  );
  return <Avatar name={profile.studentName} variant="solid" size={size} tint={tint} />;
}
