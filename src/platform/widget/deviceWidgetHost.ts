import {
  getWidgetInfo,
  requestWidgetUpdateById,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { WidgetHost } from './widgetHost';

/** The `name` of the widget in app.json. */
const WIDGET_NAME = 'Timetable';

export type RenderWidget = (widgetInfo: WidgetInfo) => Promise<WidgetRepresentation>;

export function createDeviceWidgetHost(renderWidget: RenderWidget): WidgetHost {
  return {
    // requestWidgetUpdate settles before it draws, so a background task could end too early.
    async requestRedraw() {
      for (const { widgetId } of await getWidgetInfo(WIDGET_NAME)) {
        await requestWidgetUpdateById({ widgetName: WIDGET_NAME, widgetId, renderWidget });
      }
    },
  };
}
