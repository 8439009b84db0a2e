import type { WidgetTaskHandler } from 'react-native-android-widget';

import type { HeadlessDevice } from '../services/serviceContext';
import { renderTimetableWidget } from './renderTimetableWidget';

/** Draws a widget that was added, resized or is due an update. Taps open their URL natively. */
export function createWidgetTaskHandler(device: HeadlessDevice): WidgetTaskHandler {
  return async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    renderWidget(await renderTimetableWidget(device, widgetInfo));
  };
}
