import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { TabBar, TabBarItem } from '../components';
import { useProfileId } from '../components/app/ProfileScope';
import { selectUnseenRecordIds } from '../store/changes/changeSelectors';
import { useAppSelector } from '../store/hooks';
import { selectUnreadCount } from '../store/messages/messageSelectors';
import type { TabParams } from './routeParams';

const TABS = {
  Home: { icon: 'home', labelKey: 'common.tabs.home' },
  Timetable: { icon: 'calendar-view-week', labelKey: 'common.tabs.timetable' },
  Grades: { icon: 'workspace-premium', labelKey: 'common.tabs.grades' },
  Agenda: { icon: 'task-alt', labelKey: 'common.tabs.agenda' },
  Messages: { icon: 'email', labelKey: 'common.tabs.messages' },
} as const;

export function MainTabBar({ state: tabState, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const profileId = useProfileId();
  const badgeCounts: Partial<Record<keyof TabParams, number>> = {
    Grades: useAppSelector((state) => selectUnseenRecordIds(state, profileId, 'grade').size),
    Messages: useAppSelector((state) => selectUnreadCount(state, profileId)),
  };

  return (
    <TabBar>
      {tabState.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        return (
          <TabBarItem
            key={route.key}
            icon={TABS[name].icon}
            label={t(TABS[name].labelKey)}
            badgeCount={badgeCounts[name]}
            isSelected={index === tabState.index}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (index !== tabState.index) navigation.navigate(name);
            }}
          />
        );
      })}
    </TabBar>
  );
}
