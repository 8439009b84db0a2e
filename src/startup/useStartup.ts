import { useEffect, useState } from 'react';

import type { DeviceServices } from '../platform/deviceServices';
import { openServices } from '../services/createServices';
import type { AppServices } from '../services/ServicesContext';

type Startup =
  | { state: 'opening' }
  | { state: 'failed'; retry: () => void }
  | { state: 'ready'; services: AppServices };

export function useStartup(device: DeviceServices): Startup {
  const [startup, setStartup] = useState<Startup>({ state: 'opening' });

  useEffect(() => {
    function startServices() {
      openServices(device).then(
        (services) => setStartup({ state: 'ready', services: { ...services, device } }),
        () => setStartup({ state: 'failed', retry: startServices }),
      );
    }
    startServices();
  }, [device]);

  return startup;
}
