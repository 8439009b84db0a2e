import { isEqual, pickBy, without } from 'es-toolkit';

import { CHANGE_KINDS, type Profile, type Student } from '../../domain/model';
import { selectProfile } from '../../store/accounts/accountSelectors';
import { profileUpdated } from '../../store/accounts/accountsSlice';
import { changesSeen } from '../../store/changes/changesSlice';
import { mergeCollection } from '../../store/journal/journalThunks';
import type { AppThunk } from '../../store/openStore';

/** Applies the journal's current description of the student to their profile. */
export function updateStudent(profileId: string, student: Student): AppThunk {
  return (dispatch, getState) => {
    const profile = selectProfile(getState(), profileId);
    if (!profile) return;
    if (!student.isEnrolled) {
      // An ended enrolment has no class or school year, so the profile keeps its last ones.
      dispatch(profileUpdated({ profileId, fields: { isEnrolled: false } }));
      return;
    }

    const isSameYear = student.schoolYear.startYear === profile.schoolYear.startYear;
    const isSameClass = isSameYear && student.className === profile.className;
    const classKey = student.classKey ?? (isSameClass ? profile.classKey : null);
    const changedFields = pickBy(
      { ...student, classKey },
      (value, field) => !isEqual(value, profile[field]),
    ) as Partial<Profile>;
    dispatch(profileUpdated({ profileId, fields: changedFields }));

    if (!isSameYear) {
      // Last year's records leave the screens that clear their marks; messages stay in the inbox.
      for (const kind of without(CHANGE_KINDS, 'message')) {
        dispatch(changesSeen({ profileId, kind }));
      }
    }
    if (!isSameClass) {
      // The new class's first load reports no changes, and its subjects and teachers have new ids.
      dispatch(mergeCollection(profileId, 'scopes', [], { isRemovable: () => true }));
      dispatch(mergeCollection(profileId, 'lookups', [], { isRemovable: () => true }));
      dispatch(profileUpdated({ profileId, fields: { manualRegisterNumber: null } }));
    }
  };
}
