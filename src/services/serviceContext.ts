import type { QueryClient } from '@tanstack/react-query';

import type { DeviceServices } from '../platform/deviceServices';
import type { AppStore, Persistence } from '../store/openStore';
import type { SessionPool } from './accounts/sessionPool';

/** The device services that work without React, as in the background task. */
export type HeadlessDevice = Omit<DeviceServices, 'DateTimePicker' | 'LoginWebView'>;

/** What every service is built from. */
export interface ServiceContext {
  device: HeadlessDevice;
  store: AppStore;
  persistence: Persistence;
  sessions: SessionPool;
  queryClient: QueryClient;
}
