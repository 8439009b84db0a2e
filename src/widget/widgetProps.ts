import type { ClickActionProps, WidgetInfo } from 'react-native-android-widget';

import { formatDeepLink, type DeepLink } from '../domain/deepLink';
import type { ColorScheme } from '../theme/colors';
import type { Localizer } from '../translations/localizer';

/** The library calls components as plain functions, so props replace hooks and context. */
export interface WidgetEnvironment {
  /** In dp. */
  size: Pick<WidgetInfo, 'width' | 'height'>;
  scheme: ColorScheme;
  localizer: Localizer;
}

const MIN_WIDE_WIDTH = 250;

export function isNarrowWidget({ size }: WidgetEnvironment): boolean {
  return size.width < MIN_WIDE_WIDTH;
}

export function createLinkProps(link: DeepLink, accessibilityLabel: string): ClickActionProps {
  return {
    clickAction: 'OPEN_URI',
    clickActionData: { uri: formatDeepLink(link) },
    accessibilityLabel,
  };
}
