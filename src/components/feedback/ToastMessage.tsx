import { useLayoutEffect } from 'react';
import { Pressable, View } from 'react-native';

import { FLOATING_SHADOW } from '../../theme/shape';
import type { ButtonAction } from '../buttons/Button';
import { Text } from '../text/Text';

interface ToastMessageProps {
  message: string;
  action?: ButtonAction;
  onDismiss: () => void;
  onVisibilityChange: (isVisible: boolean) => void;
}

export function ToastMessage({
  message,
  action,
  onDismiss,
  onVisibilityChange,
}: ToastMessageProps) {
  useLayoutEffect(() => {
    onVisibilityChange(true);
    return () => onVisibilityChange(false);
  }, [onVisibilityChange]);

  return (
    <View
      className="my-1 min-h-[52px] w-[92%] max-w-md flex-row items-center gap-3 rounded-button bg-hero px-4"
      style={FLOATING_SHADOW}
    >
      <Text variant="label" role="alert" className="flex-1 py-3 text-on-hero">
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          aria-label={action['aria-label']}
          // On iOS the library's swipe would take over a tap that moves by any distance.
          cancelable={false}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
        >
          <Text variant="label" className="font-extrabold text-hero-accent">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
