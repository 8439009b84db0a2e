import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { FONT_SCALE_PARAMETER } from './addresses';
import { createBrowserDevice } from './device/browserDevice';
import { emulateFontScale } from './device/browserFontScale';

const fontScale = Number(new URLSearchParams(location.search).get(FONT_SCALE_PARAMETER));
if (fontScale > 1) emulateFontScale(fontScale);

const device = createBrowserDevice();

registerRootComponent(() => <App device={device} />);
