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

function pushScreen<Name extends keyof RootParams>(screen: Name, params?: RootParams[Name]) {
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
      return pushScreen('GradeDetail', { gradeId: recordId });
    case 'event':
      return pushScreen('EventDetail', { eventId: recordId });
    case 'message':
      return pushScreen('Message', { messageId: recordId });
    case 'attendance':
      return pushScreen('Attendance');
    case 'comments':
      return pushScreen('Comments');
    case 'whats-new':
      return pushScreen('WhatsNew');
    case 'profile':
      return pushScreen('ProfileDetail', { profileId });
    case 'settings':
      return pushScreen('Settings');
    case 'more':
      return pushScreen('More');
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
