import type { AverageOptions } from '../../domain/averages';
import { selectAverageOptions } from '../../store/grades/gradePreferenceSelectors';
import { useAppSelector } from '../../store/hooks';
import { useProfileId } from '../app/ProfileScope';

export function useAverageOptions(): AverageOptions {
  const profileId = useProfileId();
  return useAppSelector((state) => selectAverageOptions(state, profileId));
}
