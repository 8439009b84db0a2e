import {
  createContext,
  type PropsWithChildren,
  useContext,
  useMemo,
  useRef,
  useState,
} from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastContainer from 'react-native-toast-notifications';

import { TAB_BAR_HEIGHT } from '../../theme/shape';
import type { ButtonAction } from '../buttons/Button';
import { ToastMessage } from './ToastMessage';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
const EDGE_GAP = 12;

/** The floating button and its margin; otherwise a tap meant for it would press Undo. */
const FLOATING_ACTION_HEIGHT = 74;

interface AppToast {
  /** Replaces the visible toast. */
  showToast: (message: string, action?: ButtonAction) => void;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  // The library pads even an empty container by the safe-area insets, and that padding takes touches.
  emptyLayer: { zIndex: -1 },
});

const ToastContext = createContext<AppToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const containerRef = useRef<ToastContainer>(null);
  const [isToastVisible, setIsToastVisible] = useState(false);

  const appToast = useMemo<AppToast>(
    () => ({
      showToast(message, action) {
        AccessibilityInfo.announceForAccessibility(message);
        containerRef.current?.hideAll();
        containerRef.current?.show(message, {
          duration: action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
          // On edge-to-edge Android the keyboard would cover a toast at the bottom.
          placement: Keyboard.isVisible() ? 'top' : 'bottom',
          data: action,
        });
      },
    }),
    [],
  );

  return (
    <ToastContext value={appToast}>
      {children}
      <View style={[styles.layer, !isToastVisible && styles.emptyLayer]}>
        <ToastContainer
          ref={containerRef}
          offsetTop={insets.top + EDGE_GAP}
          offsetBottom={insets.bottom + TAB_BAR_HEIGHT + FLOATING_ACTION_HEIGHT + EDGE_GAP}
          animationDuration={isMotionReduced ? 0 : 200}
          renderToast={(toast) => (
            <ToastMessage
              message={String(toast.message)}
              action={toast.data}
              onDismiss={toast.onHide}
              onVisibilityChange={setIsToastVisible}
            />
          )}
        />
      </View>
    </ToastContext>
  );
}

export function useAppToast(): AppToast {
  const appToast = useContext(ToastContext);
  if (!appToast) throw new Error('useAppToast requires a ToastProvider ancestor.');
  return appToast;
}
