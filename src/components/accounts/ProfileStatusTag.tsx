import { useTranslation } from 'react-i18next';

import { Tag } from '..';
import type { Profile } from '../../domain/model';
import { selectSyncProblem } from '../../store/accounts/accountSelectors';
import { selectUnseenChanges } from '../../store/changes/changeSelectors';
import { useAppSelector } from '../../store/hooks';

/** Shows that the profile needs a login or does not sync, or else its count of new items. */
export function ProfileStatusTag({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const problem = useAppSelector((state) => selectSyncProblem(state, profile.id));
  const newCount = useAppSelector((state) => selectUnseenChanges(state, profile.id).length);

  if (problem === 'needsRelogin') return <Tag tint="amber" label={t('accounts.status.signIn')} />;
  if (!profile.isEnrolled) return <Tag tint="gray" label={t('accounts.status.notSyncing')} />;
  if (newCount === 0) return null;
  return <Tag tint="red" label={t('common.newCount', { count: newCount })} />;
}
