import { useTranslation } from 'react-i18next';

import { Banner, Text } from '../../components';
import type { LoginMethod } from '../../journals/loginMethod';
import { selectAccountProfiles } from '../../store/accounts/accountSelectors';
import { useAppSelector } from '../../store/hooks';
import { useLanguage } from '../../translations/useLanguage';
import type { SignInFlow } from './useSignInFlow';

export interface LoginStepProps<Method extends LoginMethod> {
  method: Method;
  flow: SignInFlow;
  reloginAccountId?: string;
}

/** What the user must read before signing in. */
export function LoginIntroduction({
  method,
  reloginAccountId = '',
}: Omit<LoginStepProps<LoginMethod>, 'flow'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const names = useAppSelector((state) =>
    selectAccountProfiles(state, reloginAccountId)
      .map(({ studentName, role }) => `${studentName} (${t(`common.roles.${role}`).toLowerCase()})`)
      .join(', '),
  );
  return (
    <>
      {names ? <Banner variant="info" message={t('accounts.login.reloginFor', { names })} /> : null}
      <Text className="px-1 text-muted">{method.instructions[language]}</Text>
      {method.notice && <Banner variant="warning" message={method.notice[language]} />}
    </>
  );
}
