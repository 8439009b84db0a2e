import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollScreen } from '..';
import { selectProfile } from '../../store/accounts/accountSelectors';
import { useAppSelector } from '../../store/hooks';
import { BackHeader } from '../app/BackHeader';
import { ProfileScope } from '../app/ProfileScope';

/** A `ProfileScope` for a screen about any one profile, which says when it has been removed. */
export function ExistingProfileScope({
  profileId = '',
  children,
}: PropsWithChildren<{ profileId: string | undefined }>) {
  const { t } = useTranslation();
  const hasProfile = useAppSelector((state) => selectProfile(state, profileId) !== undefined);
  if (hasProfile) return <ProfileScope profileId={profileId}>{children}</ProfileScope>;
  return (
    <ScrollScreen header={<BackHeader title={t('accounts.detail.title')} />}>
      <EmptyState variant="unavailable" icon="person-off" title={t('accounts.detail.removed')} />
    </ScrollScreen>
  );
}
