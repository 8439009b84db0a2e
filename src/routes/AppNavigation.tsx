import { NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';

import { NotificationPrompt } from '../screens/notificationPrompt/NotificationPrompt';
import { useNavigationTheme } from '../theme/useNavigationTheme';
import { DeepLinkListener } from './DeepLinkListener';
import { RootStack } from './RootStack';

export function AppNavigation() {
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer theme={useNavigationTheme()} onReady={() => setIsReady(true)}>
      <RootStack />
      {isReady && <DeepLinkListener />}
      <NotificationPrompt />
    </NavigationContainer>
  );
}
