import '../global.css';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { DeviceServices } from './platform/deviceServices';
import { AppearanceProvider } from './startup/AppearanceProvider';
import { FailureScreen } from './startup/FailureScreen';
import { RunningApp } from './startup/RunningApp';
import { useStartup } from './startup/useStartup';
import { useAppFonts } from './theme/useAppFonts';

export function App({ device }: { device: DeviceServices }) {
  const areFontsReady = useAppFonts();
  const startup = useStartup(device);
  if (!areFontsReady || startup.state === 'opening') return null;

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        {startup.state === 'ready' ? (
          <RunningApp services={startup.services} />
        ) : (
          <AppearanceProvider environment={device.environment} theme="system" language="system">
            <FailureScreen cause="startup" onRetry={startup.retry} />
          </AppearanceProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
