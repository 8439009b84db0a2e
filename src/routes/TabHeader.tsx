import type { BottomTabHeaderProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ProgressBar } from '../components';
import { SyncBanner } from '../components/app/SyncBanner';
import { useIsSyncing } from '../components/app/useRefresh';
import { ProfileHeader } from '../screens/profileHeader/ProfileHeader';

function SyncProgress() {
  const { t } = useTranslation();
  if (!useIsSyncing()) return null;
  return (
    <View className="absolute inset-x-4 bottom-1">
      <ProgressBar label={t('sync.syncing')} height={2} />
    </View>
  );
}

/** Every tab's header. A tab adds its own button with the `headerRight` option. */
export function TabHeader({ options }: BottomTabHeaderProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View>
        <ProfileHeader action={options.headerRight?.({ canGoBack: false })} />
        <SyncProgress />
      </View>
      <SyncBanner className="mx-4 mb-3" />
    </View>
  );
}
