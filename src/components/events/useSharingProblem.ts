import { useServices } from '../../services/ServicesContext';
import { selectIsSignInRefused } from '../../store/agenda/sharingSelectors';
import { useAppSelector } from '../../store/hooks';

/** Why this phone cannot share at all, if so. */
export function useSharingProblem(): 'notConfigured' | 'signInRefused' | null {
  const { cloud } = useServices().device;
  const isSignInRefused = useAppSelector(selectIsSignInRefused);
  if (!cloud) return 'notConfigured';
  return isSignInRefused ? 'signInRefused' : null;
}
