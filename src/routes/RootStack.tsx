import { createStackNavigator } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ActiveProfileScope } from '../components/app/ProfileScope';
import { AboutScreen } from '../screens/about/AboutScreen';
import { AddAccountScreen } from '../screens/addAccount/AddAccountScreen';
import { AddSiblingScreen } from '../screens/addSibling/AddSiblingScreen';
import { AnnouncementsScreen } from '../screens/announcements/AnnouncementsScreen';
import { AttendanceScreen } from '../screens/attendance/AttendanceScreen';
import { BellOffsetScreen } from '../screens/bellOffset/BellOffsetScreen';
import { CommentsScreen } from '../screens/comments/CommentsScreen';
import { ComposeScreen } from '../screens/compose/ComposeScreen';
import { ComputerLinksScreen } from '../screens/computerLinks/ComputerLinksScreen';
import { ConnectionReportScreen } from '../screens/connectionReport/ConnectionReportScreen';
import { EventDetailScreen } from '../screens/eventDetail/EventDetailScreen';
import { EventEditorScreen } from '../screens/eventEditor/EventEditorScreen';
import { FamilyScreen } from '../screens/family/FamilyScreen';
import { GradeDetailScreen } from '../screens/gradeDetail/GradeDetailScreen';
import { HiddenEventsScreen } from '../screens/hiddenEvents/HiddenEventsScreen';
import { LessonDetailScreen } from '../screens/lessonDetail/LessonDetailScreen';
import { LicencesScreen } from '../screens/licences/LicencesScreen';
import { LoginScreen } from '../screens/login/LoginScreen';
import { MessageScreen } from '../screens/message/MessageScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { NotificationSettingsScreen } from '../screens/notificationSettings/NotificationSettingsScreen';
import { ProfileDetailScreen } from '../screens/profileDetail/ProfileDetailScreen';
import { ProfilesScreen } from '../screens/profiles/ProfilesScreen';
import { ReportCardScreen } from '../screens/reportCard/ReportCardScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SimulatorScreen } from '../screens/simulator/SimulatorScreen';
import { SubjectAttendanceScreen } from '../screens/subjectAttendance/SubjectAttendanceScreen';
import { SubjectGradesScreen } from '../screens/subjectGrades/SubjectGradesScreen';
import { WhatsNewScreen } from '../screens/whatsNew/WhatsNewScreen';
import { selectActiveProfileId } from '../store/accounts/accountSelectors';
import { useAppSelector } from '../store/hooks';
import { MainTabs } from './MainTabs';
import { PinnedProfileScope } from './PinnedProfileScope';
import type { RootParams } from './routeParams';

const Stack = createStackNavigator<RootParams>();

export function RootStack() {
  const hasProfiles = useAppSelector((state) => selectActiveProfileId(state) !== null);
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: { flex: 1 },
        animation: isMotionReduced ? 'none' : 'default',
        // By default the iOS back swipe is disabled along with the animation.
        gestureEnabled: Platform.OS === 'ios',
      }}
    >
      {hasProfiles && (
        <>
          <Stack.Group
            screenLayout={({ children }) => <ActiveProfileScope>{children}</ActiveProfileScope>}
          >
            <Stack.Screen name="Tabs" component={MainTabs} />
            <Stack.Screen name="More" component={MoreScreen} />
            <Stack.Screen name="Family" component={FamilyScreen} />
            <Stack.Screen name="WhatsNew" component={WhatsNewScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
            <Stack.Screen name="BellOffset" component={BellOffsetScreen} />
            <Stack.Screen name="ComputerLinks" component={ComputerLinksScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Licences" component={LicencesScreen} />
            <Stack.Screen name="Profiles" component={ProfilesScreen} />
            <Stack.Screen name="ProfileDetail" component={ProfileDetailScreen} />
            <Stack.Screen name="AddSibling" component={AddSiblingScreen} />
            <Stack.Screen name="ConnectionReport" component={ConnectionReportScreen} />
          </Stack.Group>
          <Stack.Group
            screenLayout={({ children }) => <PinnedProfileScope>{children}</PinnedProfileScope>}
          >
            <Stack.Screen name="LessonDetail" component={LessonDetailScreen} />
            <Stack.Screen name="SubjectGrades" component={SubjectGradesScreen} />
            <Stack.Screen name="GradeDetail" component={GradeDetailScreen} />
            <Stack.Screen name="Simulator" component={SimulatorScreen} />
            <Stack.Screen name="ReportCard" component={ReportCardScreen} />
            <Stack.Screen name="EventDetail" component={EventDetailScreen} />
            <Stack.Screen name="EventEditor" component={EventEditorScreen} />
            <Stack.Screen name="HiddenEvents" component={HiddenEventsScreen} />
            <Stack.Screen name="Message" component={MessageScreen} />
            <Stack.Screen name="Compose" component={ComposeScreen} />
            <Stack.Screen name="Attendance" component={AttendanceScreen} />
            <Stack.Screen name="SubjectAttendance" component={SubjectAttendanceScreen} />
            <Stack.Screen name="Comments" component={CommentsScreen} />
            <Stack.Screen name="Announcements" component={AnnouncementsScreen} />
          </Stack.Group>
        </>
      )}
      {/* The key closes these screens when the first profile is added. */}
      <Stack.Group navigationKey={hasProfiles ? 'withProfiles' : 'withoutProfiles'}>
        <Stack.Screen name="AddAccount" component={AddAccountScreen} />
        <Stack.Screen name="Login" component={LoginScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
