import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createBrowserDevice } from './device/browserDevice';

const device = createBrowserDevice();

registerRootComponent(() => <App device={device} />);
