import { noop } from 'es-toolkit';

import type { Profile } from '../../domain/model';
import { selectProfiles } from '../../store/accounts/accountSelectors';
import type { RootState } from '../../store/rootReducer';
import { selectTimetable } from '../../store/timetable/timetableSelectors';
import type { ServiceContext } from '../serviceContext';

export function selectWidgetProfile(state: RootState): Profile | undefined {
  const profiles = selectProfiles(state);
  return profiles.find(({ id }) => id === state.settings.widgetProfileId) ?? profiles[0];
}

function selectWidgetInputs(state: RootState): unknown[] {
  const { language, theme, bellOffsetSec } = state.settings;
  const profileId = selectWidgetProfile(state)?.id;
  const timetable = profileId && selectTimetable(state, profileId);
  return [language, theme, bellOffsetSec, profileId, timetable];
}

/** Redraws the widget when something that it shows changes. Returns a function that stops. */
export function startWidgetUpdates({ device, store }: ServiceContext): () => void {
  const { widgetHost } = device;
  if (!widgetHost) return noop;

  let previousInputs = selectWidgetInputs(store.getState());
  return store.subscribe(() => {
    const inputs = selectWidgetInputs(store.getState());
    if (inputs.every((input, index) => input === previousInputs[index])) return;
    previousInputs = inputs;
    // After a failure, the system's periodic update draws the widget.
    widgetHost.requestRedraw().catch(noop);
  });
}
