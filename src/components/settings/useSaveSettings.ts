import { useTranslation } from 'react-i18next';

import type { Settings } from '../../domain/model';
import { useServices } from '../../services/ServicesContext';
import { settingsChanged } from '../../store/settings/settingsSlice';
import { useAppToast } from '../feedback/ToastProvider';

/** The returned function applies `changes` at once, and resolves to whether they were stored. */
export function useSaveSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const { t } = useTranslation();
  const { device, store, persistence } = useServices();
  const { showToast } = useAppToast();

  return async function saveSettings(changes) {
    store.dispatch(settingsChanged(changes));
    device.haptics.playLightImpact();
    try {
      await persistence.saveUserData();
      return true;
    } catch {
      const retryAction = { label: t('common.actions.retry'), onPress: () => saveSettings({}) };
      showToast(t('settings.saveFailed'), retryAction);
      return false;
    }
  };
}
