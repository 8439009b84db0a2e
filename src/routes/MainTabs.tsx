import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { Fragment, useState, type PropsWithChildren } from 'react';

import { useProfileId } from '../components/app/ProfileScope';
import { AgendaScreen } from '../screens/agenda/AgendaScreen';
import { GradesScreen } from '../screens/grades/GradesScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { TimetableScreen } from '../screens/timetable/TimetableScreen';
import { MainTabBar } from './MainTabBar';
import type { TabParams } from './routeParams';
import { TabHeader } from './TabHeader';

const Tab = createBottomTabNavigator<TabParams>();

/**
 * A profile switch remounts the tab, so no search text or scroll position carries over. A hidden
 * tab stays empty until it is selected, so that the switch renders one tab and not five.
 */
function ProfileTabContent({ routeKey, children }: PropsWithChildren<{ routeKey: string }>) {
  const profileId = useProfileId();
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  const [shownProfileId, setShownProfileId] = useState(profileId);
  if (isSelected && shownProfileId !== profileId) setShownProfileId(profileId);
  return shownProfileId === profileId && <Fragment key={profileId}>{children}</Fragment>;
}

export function MainTabs() {
  return (
    <Tab.Navigator
      tabBar={(props) => <MainTabBar {...props} />}
      screenOptions={{ header: (props) => <TabHeader {...props} /> }}
      screenLayout={({ route, children }) => (
        <ProfileTabContent routeKey={route.key}>{children}</ProfileTabContent>
      )}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Timetable" component={TimetableScreen} />
      <Tab.Screen name="Grades" component={GradesScreen} />
      <Tab.Screen name="Agenda" component={AgendaScreen} />
      <Tab.Screen name="Messages" component={MessagesScreen} />
    </Tab.Navigator>
  );
}
