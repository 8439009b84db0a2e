import { type ReactNode, useRef, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollInsetContext } from './scrollInsetContext';

export interface ScreenProps {
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  floatingAction?: ReactNode;
  /** The edges to keep clear of system bars. A tab screen has none: the navigator covers both. */
  edges?: readonly ('top' | 'bottom')[];
  /** Scrolling content passes under the bottom system bar; other content ends above it. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  floatingAction,
  edges = ['top', 'bottom'],
  isScrollable = true,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const paddingTop = edges.includes('top') ? insets.top : 0;
  const bottomInset = edges.includes('bottom') ? insets.bottom : 0;
  const scrollInset = isScrollable && !footer ? bottomInset : 0;
  const paddingBottom = bottomInset - scrollInset;

  const containerRef = useRef<View>(null);
  const [topOffset, setTopOffset] = useState(0);

  // KeyboardAvoidingView takes its position in its parent for its position in the window.
  function measureTopOffset() {
    if (edges.includes('top')) return;
    containerRef.current?.measure((_x, _y, _width, _height, _pageX, pageY) => setTopOffset(pageY));
  }

  // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={topOffset - paddingBottom}
      style={{ flex: 1 }}
    >
      <View
        ref={containerRef}
        onLayout={measureTopOffset}
        className="flex-1 bg-background"
        style={{ paddingTop, paddingBottom, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        {header}
        <View className="flex-1">
          <ScrollInsetContext value={scrollInset}>{children}</ScrollInsetContext>
          {floatingAction ? (
            <View className="absolute bottom-4 right-4" style={{ marginBottom: scrollInset }}>
              {floatingAction}
            </View>
          ) : null}
        </View>
        {footer ? <View className="gap-2 px-4 py-3">{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
