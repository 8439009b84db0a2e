import { noop } from 'es-toolkit';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Haptics } from './haptics';

export const deviceHaptics: Haptics = {
  playLightImpact() {
    // A phone that cannot vibrate must not fail the action that the feedback accompanies.
    impactAsync(ImpactFeedbackStyle.Light).catch(noop);
  },
};
