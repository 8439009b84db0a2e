import { useNavigation } from '@react-navigation/native';

import type { AttendanceDay } from '../../domain/attendance/attendanceSummary';
import { createExcuseRequest } from '../../domain/attendance/excuseRequest';
import { useServices } from '../../services/ServicesContext';
import { selectProfile } from '../../store/accounts/accountSelectors';
import { selectCanRequestExcuse } from '../../store/attendance/attendanceSelectors';
import { useAppSelector } from '../../store/hooks';
import { useProfileId } from '../app/ProfileScope';

/** Returns a function that opens Compose for the given days; null when the profile cannot ask. */
export function useExcuseRequest(): ((days: readonly AttendanceDay[]) => void) | null {
  const navigation = useNavigation();
  const { store } = useServices();
  const profileId = useProfileId();
  const canRequestExcuse = useAppSelector((state) => selectCanRequestExcuse(state, profileId));
  if (!canRequestExcuse) return null;

  return (days) => {
    const profile = selectProfile(store.getState(), profileId);
    if (!profile) return;
    navigation.navigate('Compose', { initialValues: createExcuseRequest(profile, days) });
  };
}
