import type { ChangeKind } from '../../domain/model';
import { selectUnseenRecordIds } from '../../store/changes/changeSelectors';
import { useAppSelector } from '../../store/hooks';
import { useProfileId } from './ProfileScope';

/** True while the record carries a "New" mark. */
export function useIsUnseen(kind: ChangeKind, recordId: string): boolean {
  const profileId = useProfileId();
  return useAppSelector((state) => selectUnseenRecordIds(state, profileId, kind).has(recordId));
}
