import type { Profile } from '../../domain/model';
import { selectProfiles } from '../accounts/accountSelectors';
import { selectIsResourceAvailable } from '../journal/journalSelectors';
import type { RootState } from '../rootReducer';

export const selectSettings = (state: RootState) => state.settings;

/** The first profile that the lucky-number pop-up applies to, if any. */
export function selectLuckyNumberProfile(state: RootState): Profile | undefined {
  return selectProfiles(state).find(
    ({ id, isEnrolled }) => isEnrolled && selectIsResourceAvailable(state, id, 'luckyNumbers'),
  );
}
