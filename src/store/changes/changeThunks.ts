import type { DateString } from '../../domain/model';
import type { AppThunk } from '../openStore';
import { selectUnseenChanges } from './changeSelectors';
import { changesSeen } from './changesSlice';

/** No screen opens on a past day, so the changes of its lessons would stay in the counts. */
export function expireLessonChanges(profileId: string, today: DateString): AppThunk {
  return (dispatch, getState) => {
    const recordIds = selectUnseenChanges(getState(), profileId)
      .filter(({ summary }) => {
        if (summary.kind !== 'lesson') return false;
        return summary.date < today && (summary.movedTo?.date ?? summary.date) < today;
      })
      .map(({ recordId }) => recordId);
    if (recordIds.length > 0) dispatch(changesSeen({ profileId, kind: 'lesson', recordIds }));
  };
}
