import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { useAppToast } from '../feedback/ToastProvider';

/** Returns a function that opens an https URL in the system browser, and reports a failure. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = useServices().device;
  const { showToast } = useAppToast();
  return useCallback(
    (url) => void links.openUrl(url).catch(() => showToast(t('sync.linkFailed'))),
    [links, showToast, t],
  );
}
