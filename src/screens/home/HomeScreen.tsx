import { ScrollScreen } from '../../components';
import { useRefresh } from '../../components/app/useRefresh';
import { CountdownCard } from './CountdownCard';
import { LastSyncCard } from './LastSyncCard';
import { LessonsSection } from './LessonsSection';
import { OwnLuckyNumberBanner } from './OwnLuckyNumberBanner';
import { RecentGradesSection } from './RecentGradesSection';
import { SummaryTiles } from './SummaryTiles';
import { UpcomingEventsSection } from './UpcomingEventsSection';

export function HomeScreen() {
  return (
    <ScrollScreen edges={[]} {...useRefresh()}>
      <CountdownCard />
      <SummaryTiles />
      <OwnLuckyNumberBanner />
      <LessonsSection />
      <RecentGradesSection />
      <UpcomingEventsSection />
      <LastSyncCard />
    </ScrollScreen>
  );
}
