import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { App } from './src/App';
import { defineBackgroundSyncTask } from './src/platform/background/deviceBackgroundScheduler';
import { createDeviceServices } from './src/platform/createDeviceServices';
import type { DeviceServices } from './src/platform/deviceServices';
import { runBackgroundSync } from './src/services/background/runBackgroundSync';
import { renderTimetableWidget } from './src/widget/renderTimetableWidget';
import { createWidgetTaskHandler } from './src/widget/widgetTaskHandler';

const device: DeviceServices = createDeviceServices((widgetInfo) =>
  renderTimetableWidget(device, widgetInfo),
);

registerRootComponent(() => createElement(App, { device }));
defineBackgroundSyncTask(() => runBackgroundSync(device));
if (Platform.OS === 'android') registerWidgetTaskHandler(createWidgetTaskHandler(device));
