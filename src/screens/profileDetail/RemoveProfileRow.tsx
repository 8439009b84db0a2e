import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CheckboxRow, RowGroup, SettingsRow, Sheet, useAppToast } from '../../components';
import { useProfile } from '../../components/app/ProfileScope';
import { useServices } from '../../services/ServicesContext';
import { selectAccountProfiles, selectProfiles } from '../../store/accounts/accountSelectors';
import { selectAllOwnEvents } from '../../store/agenda/sharingSelectors';
import { useAppSelector } from '../../store/hooks';

export function RemoveProfileRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useAppToast();
  const { accounts } = useServices();
  const { id: profileId, accountId, studentName } = useProfile();
  const hasOtherProfiles = useAppSelector((state) => selectProfiles(state).length > 1);
  const isLastOfAccount = useAppSelector(
    (state) => selectAccountProfiles(state, accountId).length === 1,
  );
  const shareCount = useAppSelector(
    (state) =>
      selectAllOwnEvents(state).filter((event) => event.profileId === profileId && event.share)
        .length,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const [shouldDeleteShares, setShouldDeleteShares] = useState(false);
  const { mutate } = useMutation({
    mutationFn: () => accounts.removeProfile(profileId, { shouldDeleteShares }),
    onSuccess: () => showToast(t('accounts.removal.done')),
    onError: () => showToast(t('accounts.removal.failed')),
  });

  function removeProfile() {
    setIsConfirming(false);
    mutate();
    // Without a profile, the navigator opens Add account by itself.
    if (hasOtherProfiles) navigation.goBack();
  }

  const sentences: string[] = [t('accounts.removal.message')];
  if (isLastOfAccount) sentences.push(t('accounts.removal.lastProfile'));

  return (
    <>
      <SettingsRow
        icon="delete"
        tint="red"
        title={t('accounts.removal.action')}
        titleClassName="text-accent"
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <Sheet
        isVisible={isConfirming}
        title={t('accounts.removal.title', { name: studentName })}
        message={sentences.join(' ')}
        onClose={() => setIsConfirming(false)}
      >
        {shareCount > 0 && (
          <RowGroup>
            <CheckboxRow
              title={t('accounts.removal.deleteShares', { count: shareCount })}
              isChecked={shouldDeleteShares}
              onChange={setShouldDeleteShares}
            />
          </RowGroup>
        )}
        <Button variant="destructive" label={t('common.actions.remove')} onPress={removeProfile} />
        <Button
          variant="secondary"
          label={t('common.actions.cancel')}
          onPress={() => setIsConfirming(false)}
        />
      </Sheet>
    </>
  );
}
