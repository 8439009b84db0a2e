import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, EmptyState, Icon, Text } from '../../components';
import type { WebLoginMethod } from '../../journals/loginMethod';
import { useServices } from '../../services/ServicesContext';
import { getHost, hasOrigin } from './pageAddress';

interface LoginPageProps {
  method: WebLoginMethod;
  /** Called at most once, and only for a message from `method.trustedOrigin`. */
  onMessage: (message: string) => void;
}

/** The provider's page, below the host that it is on. */
export function LoginPage({ method, onMessage }: LoginPageProps) {
  const { t } = useTranslation();
  const { LoginWebView } = useServices().device;
  const { startUrl, trustedOrigin, injectedScript } = method;
  const [pageUrl, setPageUrl] = useState(startUrl);
  const [hasFailed, setHasFailed] = useState(false);
  const hasMessageRef = useRef(false);
  const host = getHost(pageUrl);
  const isTrusted = hasOrigin(pageUrl, trustedOrigin);

  function receiveMessage(message: string, senderUrl: string) {
    if (hasMessageRef.current || !hasOrigin(senderUrl, trustedOrigin)) return;
    hasMessageRef.current = true;
    onMessage(message);
  }

  function reloadPage() {
    setPageUrl(startUrl);
    setHasFailed(false);
  }

  if (hasFailed) {
    return (
      <EmptyState
        variant="offline"
        title={t('accounts.errors.unreachable')}
        message={t('accounts.errors.unreachableAdvice')}
        action={{ label: t('common.actions.retry'), onPress: reloadPage }}
      />
    );
  }
  return (
    <View className="flex-1 gap-2">
      <View
        accessible
        aria-label={t('accounts.login.pageAddress', { host })}
        className="mx-4 min-h-9 flex-row items-center justify-center gap-1.5 rounded-full bg-surface px-4"
      >
        <Icon
          name={isTrusted ? 'lock' : 'public'}
          color={isTrusted ? 'success' : 'muted'}
          size={16}
        />
        {/* The end of a host identifies the site, so a long one loses its start. */}
        <Text variant="label" numberOfLines={1} ellipsizeMode="head" className="shrink">
          {host}
        </Text>
      </View>
      {!isTrusted && (
        <Banner
          variant="warning"
          message={t('accounts.login.otherSite', { host: getHost(trustedOrigin) })}
          className="mx-4"
        />
      )}
      <View className="flex-1 overflow-hidden rounded-t-card bg-surface">
        <LoginWebView
          startUrl={startUrl}
          injectedScript={injectedScript}
          onMessage={receiveMessage}
          onPageLoad={setPageUrl}
          onLoadError={() => setHasFailed(true)}
        />
      </View>
    </View>
  );
}
