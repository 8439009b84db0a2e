import { useEffect } from 'react';

import { useOpenDeepLink } from '../components/app/useOpenDeepLink';
import { parseDeepLink } from '../domain/deepLink';
import { useServices } from '../services/ServicesContext';

/** Opens the URLs of widget and notification taps. Mount it once navigation is ready. */
export function DeepLinkListener() {
  const { links, notifications } = useServices().device;
  const openDeepLink = useOpenDeepLink();

  useEffect(() => {
    function openUrl(url: string | null) {
      const link = url === null ? null : parseDeepLink(url);
      if (link) void openDeepLink(link);
    }

    void notifications
      .consumeInitialTapUrl()
      .then(async (tapUrl) => openUrl(tapUrl ?? (await links.getInitialUrl())));
    const unsubscribers = [links.subscribe(openUrl), notifications.subscribeToTaps(openUrl)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [links, notifications, openDeepLink]);

  return null;
}
