import type { WidgetHost } from '../../src/platform/widget/widgetHost';

export interface FakeWidgetHost extends WidgetHost {
  redrawCount: number;
  shouldFail: boolean;
}

export function createFakeWidgetHost(): FakeWidgetHost {
  const host: FakeWidgetHost = {
    redrawCount: 0,
    shouldFail: false,
    async requestRedraw() {
      if (host.shouldFail) throw new Error('Redrawing the widget failed');
      host.redrawCount += 1;
    },
  };
  return host;
}
