import type { RootScreenProps } from '../../routes/routeParams';
import { useServices } from '../../services/ServicesContext';
import { FormLogin } from './FormLogin';
import { StudentSelection } from './StudentSelection';
import { useSignInFlow } from './useSignInFlow';
import { WebLogin } from './WebLogin';

export function LoginScreen({ route: { params } }: RootScreenProps<'Login'>) {
  const { loginMethodId, reloginAccountId } = params;
  const method = useServices().accounts.getLoginMethod(loginMethodId);
  const flow = useSignInFlow(params);

  if (flow.pending) {
    const isOtherAccount = reloginAccountId !== undefined;
    return <StudentSelection pending={flow.pending} flow={flow} isOtherAccount={isOtherAccount} />;
  }
  return method.kind === 'form' ? (
    <FormLogin method={method} flow={flow} reloginAccountId={reloginAccountId} />
  ) : (
    <WebLogin method={method} flow={flow} reloginAccountId={reloginAccountId} />
  );
}
