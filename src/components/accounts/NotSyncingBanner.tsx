import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner, useAppToast } from '..';
import { useServices } from '../../services/ServicesContext';
import { selectProfile } from '../../store/accounts/accountSelectors';
import { useProfileId } from '../app/ProfileScope';

/** For a profile whose enrolment has ended, or whose sync the user has stopped. */
export function NotSyncingBanner() {
  const { t } = useTranslation();
  const { showToast } = useAppToast();
  const { accounts, store } = useServices();
  const profileId = useProfileId();
  const { mutate } = useMutation({
    mutationFn: () => accounts.resumeSyncing(profileId),
    onSuccess() {
      const hasEnded = selectProfile(store.getState(), profileId)?.isEnrolled === false;
      if (hasEnded) showToast(t('sync.stopped.notListed'));
    },
    onError: () => showToast(t('common.saveFailed')),
  });

  return (
    <Banner
      variant="info"
      icon="sync-disabled"
      message={t('sync.stopped.message')}
      action={{ label: t('sync.stopped.resume'), onPress: () => mutate() }}
    />
  );
}
