import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, PageIllustration, Screen, ScrollScreen } from '../../components';
import type { WebLoginMethod } from '../../journals/loginMethod';
import { LoginErrorCard } from './LoginErrorCard';
import { LoginHeader } from './LoginHeader';
import { LoginIntroduction, type LoginStepProps } from './LoginIntroduction';
import { LoginPage } from './LoginPage';
import { getHost } from './pageAddress';

/** The provider's page loads only after the user has seen the method's notice. */
export function WebLogin({ method, flow, reloginAccountId }: LoginStepProps<WebLoginMethod>) {
  const { t } = useTranslation();
  const [isPageOpen, setIsPageOpen] = useState(false);

  function submitMessage(pageMessage: string) {
    setIsPageOpen(false);
    flow.submitValues({ pageMessage });
  }

  if (isPageOpen) {
    return (
      <Screen isScrollable={false} header={<LoginHeader method={method} />}>
        <LoginPage method={method} onMessage={submitMessage} />
      </Screen>
    );
  }
  return (
    <ScrollScreen
      header={<LoginHeader method={method} />}
      footer={
        <>
          {flow.error && <LoginErrorCard error={flow.error} />}
          <Button
            label={
              flow.isBusy
                ? t('accounts.login.signingIn')
                : t('accounts.login.continueTo', { host: getHost(method.startUrl) })
            }
            isLoading={flow.isBusy}
            onPress={() => setIsPageOpen(true)}
          />
        </>
      }
    >
      <View className="items-center py-6">
        <PageIllustration icon="lock" badgeColor="success" />
      </View>
      <LoginIntroduction method={method} reloginAccountId={reloginAccountId} />
    </ScrollScreen>
  );
}
