import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { DateString, EventContent } from '../domain/model';
import type { Period } from '../domain/period';

export type TabParams = {
  Home: undefined;
  Timetable: { date?: DateString } | undefined;
  Grades: undefined;
  Agenda: undefined;
  Messages: undefined;
};

/** These screens keep the profile that was active when they opened; `useProfile` returns it. */
type ProfileRouteParams = {
  LessonDetail: { lessonId: string };
  SubjectGrades: { subject: string };
  GradeDetail: { gradeId: string };
  Simulator: { subject: string };
  ReportCard: undefined;
  EventDetail: { eventId: string };
  EventEditor: { eventId?: string; initialValues?: Partial<EventContent> };
  HiddenEvents: undefined;
  Message: { messageId: string };
  Compose: {
    replyToMessageId?: string;
    forwardMessageId?: string;
    /** `recipientName` is looked up in the address book. */
    initialValues?: { recipientName: string | null; subject: string; text: string };
  };
  Attendance: undefined;
  SubjectAttendance: { subject: string; period: Period };
  Comments: undefined;
  Announcements: undefined;
};

/** These screens follow the active profile. */
type GeneralRouteParams = {
  More: undefined;
  Family: undefined;
  WhatsNew: undefined;
  Settings: undefined;
  NotificationSettings: undefined;
  BellOffset: undefined;
  ComputerLinks: undefined;
  About: undefined;
  Licences: undefined;
  Profiles: undefined;
  ProfileDetail: { profileId: string };
  AddSibling: { accountId: string };
  ConnectionReport: { profileId: string };
};

/** These screens also work without any profile. */
type SignInRouteParams = {
  AddAccount: undefined;
  Login: { loginMethodId: string; reloginAccountId?: string };
};

export type RootParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & ProfileRouteParams &
  GeneralRouteParams &
  SignInRouteParams;

export type RootScreenProps<Name extends keyof RootParams> = StackScreenProps<RootParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<RootParams>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types `useNavigation`
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges with the library's interface
    interface RootParamList extends RootParams {}
  }
}
