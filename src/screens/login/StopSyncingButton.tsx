import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { StopSyncingDialog } from '../../components/accounts/StopSyncingDialog';
import { selectAccountProfiles, selectSyncProblem } from '../../store/accounts/accountSelectors';
import { useAppSelector } from '../../store/hooks';

interface StopSyncingButtonProps {
  accountId: string;
  onConfirm: () => void;
}

/** A login of one student expires when the enrolment ends, and then no password can renew it. */
export function StopSyncingButton({ accountId, onConfirm }: StopSyncingButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const profileId = useAppSelector((state) => {
    const [profile, sibling] = selectAccountProfiles(state, accountId);
    const isRefused = profile && selectSyncProblem(state, profile.id) === 'needsRelogin';
    return isRefused && !sibling ? profile.id : null;
  });
  if (profileId === null) return null;

  return (
    <>
      <Button
        variant="text"
        label={t('sync.stopped.offer')}
        onPress={() => setIsConfirming(true)}
      />
      <StopSyncingDialog
        profileId={profileId}
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={onConfirm}
      />
    </>
  );
}
