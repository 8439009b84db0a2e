import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../text/Text';
import { Overlay, type OverlayProps } from './Overlay';

export interface SheetProps extends OverlayProps {
  title: string;
  message?: string;
}

export function Sheet({ title, message, children, ...overlayProps }: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay placement="bottom" {...overlayProps}>
      <View
        className="max-h-[85%] rounded-t-hero bg-background"
        style={{ paddingBottom: insets.bottom }}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-4 pt-5">
          <View className="gap-1 px-1">
            <Text variant="section" role="heading">
              {title}
            </Text>
            {message ? <Text variant="detail">{message}</Text> : null}
          </View>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}
