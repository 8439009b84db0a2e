import { useContext } from 'react';
import { RefreshControl } from 'react-native';

import { SCREEN_MARGIN } from '../../theme/shape';
import { useTheme } from '../../theme/useTheme';
import { ScrollInsetContext } from './scrollInsetContext';

const FLOATING_ACTION_CLEARANCE = 92;

export interface RefreshProps {
  isRefreshing?: boolean;
  onRefresh?: () => void;
}

/** Returns the margins, keyboard handling and pull-to-refresh of a screen's scroll view. */
export function useScrollProps(
  { isRefreshing = false, onRefresh }: RefreshProps,
  hasFloatingAction: boolean,
) {
  const { colors } = useTheme();
  const scrollInset = useContext(ScrollInsetContext);
  return {
    keyboardShouldPersistTaps: 'handled' as const,
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: SCREEN_MARGIN,
      paddingBottom: scrollInset + (hasFloatingAction ? FLOATING_ACTION_CLEARANCE : SCREEN_MARGIN),
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        tintColor={colors.muted}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}
