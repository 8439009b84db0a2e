import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

export interface FieldMessageProps {
  error?: string | null;
  /** Shown while there is no error. */
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps) {
  // `aria-live` works only on Android.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  if (error) {
    return (
      <View accessible role="alert" className="flex-row gap-1.5 px-1 pt-1.5">
        <Icon name="error" color="accent" size={18} />
        <Text variant="detail" className="flex-1 font-semibold text-accent">
          {error}
        </Text>
      </View>
    );
  }
  return hint ? (
    <Text variant="detail" className="px-1 pt-1.5">
      {hint}
    </Text>
  ) : null;
}
