import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import { use, useCallback } from 'react';

import type { DeepLink } from '../../domain/deepLink';
import type { RootParams, TabParams } from '../../routes/routeParams';
import { useServices } from '../../services/ServicesContext';
import { selectActiveProfileId, selectProfile } from '../../store/accounts/accountSelectors';

function createTabAction<Name extends keyof TabParams>(screen: Name, params?: TabParams[Name]) {
  return CommonActions.navigate('Tabs', { screen, params }, { pop: true });
}

function createPushAction<Name extends keyof RootParams>(screen: Name, params?: RootParams[Name]) {
  return StackActions.push(screen, params);
}

function createNavigationAction({ target, recordId = '', date }: DeepLink, profileId: string) {
  switch (target) {
    case 'home':
      return createTabAction('Home');
    case 'timetable':
      return createTabAction('Timetable', { date });
    case 'grades':
      return createTabAction('Grades');
    case 'agenda':
      return createTabAction('Agenda');
    case 'messages':
      return createTabAction('Messages');
    case 'grade':
      return createPushAction('GradeDetail', { gradeId: recordId });
    case 'event':
      return createPushAction('EventDetail', { eventId: recordId });
    case 'message':
      return createPushAction('Message', { messageId: recordId });
    case 'attendance':
      return createPushAction('Attendance');
    case 'comments':
      return createPushAction('Comments');
    case 'whats-new':
      return createPushAction('WhatsNew');
    case 'profile':
      return createPushAction('ProfileDetail', { profileId });
    case 'settings':
      return createPushAction('Settings');
    case 'more':
      return createPushAction('More');
  }
}

/** Activates the link's profile and opens its target. A link to a removed profile does nothing. */
export function useOpenDeepLink(): (link: DeepLink) => Promise<void> {
  const { store, accounts } = useServices();
  const navigation = use(NavigationContainerRefContext);

  return useCallback(
    async (link) => {
      const profileId = link.profileId ?? selectActiveProfileId(store.getState());
      if (!profileId || !selectProfile(store.getState(), profileId)) return;
      await accounts.activateProfile(profileId);
      navigation?.dispatch(createNavigationAction(link, profileId));
    },
    [store, accounts, navigation],
  );
}
