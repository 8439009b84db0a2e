import { ScrollScreen } from '../../components';
import { NotSyncingBanner } from '../../components/accounts/NotSyncingBanner';
import { useProfileId } from '../../components/app/ProfileScope';
import { useRefresh } from '../../components/app/useRefresh';
import { selectProfile } from '../../store/accounts/accountSelectors';
import { useAppSelector } from '../../store/hooks';
import { CountdownCard } from './CountdownCard';
import { LastSyncCard } from './LastSyncCard';
import { LessonsSection } from './LessonsSection';
import { OwnLuckyNumberBanner } from './OwnLuckyNumberBanner';
import { RecentGradesSection } from './RecentGradesSection';
import { SummaryTiles } from './SummaryTiles';
import { UpcomingEventsSection } from './UpcomingEventsSection';

export function HomeScreen() {
  const profileId = useProfileId();
  const isEnrolled = useAppSelector((state) => selectProfile(state, profileId)?.isEnrolled);
  return (
    <ScrollScreen edges={[]} {...useRefresh()}>
      {isEnrolled ? <CountdownCard /> : <NotSyncingBanner />}
      <SummaryTiles />
      <OwnLuckyNumberBanner />
      {isEnrolled && <LessonsSection />}
      <RecentGradesSection />
      <UpcomingEventsSection />
      <LastSyncCard />
    </ScrollScreen>
  );
}
