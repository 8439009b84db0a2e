import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { selectProfileAccount } from '../../store/accounts/accountSelectors';
import { useAppSelector } from '../../store/hooks';
import type { ButtonAction } from '../buttons/Button';

export function useReloginAction(profileId: string): ButtonAction | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAppSelector((state) => selectProfileAccount(state, profileId));
  return (
    account && {
      label: t('sync.signInAgain'),
      onPress: () =>
        navigation.navigate('Login', {
          loginMethodId: account.loginMethodId,
          reloginAccountId: account.id,
        }),
    }
  );
}
