import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import {
  gradePreferencesChanged,
  type GradePreferences,
} from '../../store/grades/gradePreferencesSlice';
import { useProfileId } from '../app/ProfileScope';
import { useAppToast } from '../feedback/ToastProvider';

/** The returned function applies the preferences at once, and resolves to whether they were stored. */
export function useSaveGradePreferences(): (preferences: GradePreferences) => Promise<boolean> {
  const { t } = useTranslation();
  const { store, persistence, device } = useServices();
  const { showToast } = useAppToast();
  const profileId = useProfileId();

  return async (preferences) => {
    store.dispatch(gradePreferencesChanged({ profileId, preferences }));
    try {
      await persistence.saveUserData();
    } catch {
      showToast(t('grades.options.saveFailed'));
      return false;
    }
    device.haptics.playLightImpact();
    return true;
  };
}
