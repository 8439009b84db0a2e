import type { WidgetInfo, WidgetRepresentation } from 'react-native-android-widget';

import { selectWidgetProfile } from '../services/background/widgetUpdates';
import { openServices } from '../services/createServices';
import type { HeadlessDevice } from '../services/serviceContext';
import type { RootState } from '../store/rootReducer';
import type { ColorScheme } from '../theme/colors';
import { resolveLanguage } from '../translations/i18n';
import { getLocalizer } from '../translations/localizer';
import { TimetableWidget } from './TimetableWidget';
import { getWidgetContent, type WidgetContent } from './widgetContent';

const UNREADABLE_CONTENT: WidgetContent = { state: 'unreadable', link: { target: 'home' } };

async function loadState(device: HeadlessDevice): Promise<RootState> {
  const { store, persistence } = await openServices(device);
  const profile = selectWidgetProfile(store.getState());
  if (profile) await persistence.loadJournal(profile.id);
  return store.getState();
}

/** Works out the day from stored data and the current time. It sends no request. */
export async function renderTimetableWidget(
  device: HeadlessDevice,
  widgetInfo: WidgetInfo,
): Promise<WidgetRepresentation> {
  const state = await loadState(device).catch(() => null);
  const { language = 'system', theme = 'system' } = state?.settings ?? {};
  const localizer = getLocalizer(resolveLanguage(language, device.environment.getLanguageCodes()));
  const content = state ? getWidgetContent(state, Date.now(), localizer) : UNREADABLE_CONTENT;

  const renderScheme = (scheme: ColorScheme) => (
    <TimetableWidget content={content} environment={{ size: widgetInfo, scheme, localizer }} />
  );
  // Given both, Android switches with the system theme, without a redraw.
  return theme === 'system'
    ? { light: renderScheme('light'), dark: renderScheme('dark') }
    : renderScheme(theme);
}
