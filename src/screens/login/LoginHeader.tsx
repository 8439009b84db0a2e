import { useTranslation } from 'react-i18next';

import { LoginMethodTile } from '../../components/accounts/LoginMethodTile';
import { BackHeader } from '../../components/app/BackHeader';
import type { LoginMethod } from '../../journals/loginMethod';

export function LoginHeader({ method }: { method: LoginMethod }) {
  const { t } = useTranslation();
  return (
    <BackHeader
      title={method.name}
      subtitle={method.isExperimental ? t('accounts.addAccount.experimental') : undefined}
      action={<LoginMethodTile method={method} />}
    />
  );
}
