import { createContext, use } from 'react';

import type { DeviceServices } from '../platform/deviceServices';
import type { Services } from './createServices';

export type AppServices = Services & { device: DeviceServices };

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
