import { useProfileId } from '../../components/app/ProfileScope';
import { useToday } from '../../components/app/useClock';
import type { LuckyNumberStatus } from '../../domain/luckyNumber';
import { useAppSelector } from '../../store/hooks';
import { selectLuckyNumberStatus } from '../../store/timetable/timetableSelectors';

export function useLuckyNumber(): LuckyNumberStatus | null {
  const profileId = useProfileId();
  const today = useToday();
  return useAppSelector((state) => selectLuckyNumberStatus(state, profileId, today));
}
