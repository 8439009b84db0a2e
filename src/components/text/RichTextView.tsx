import { clsx } from 'clsx';
import { Text as NativeText, View } from 'react-native';

import type { RichText, TextSpan } from '../../domain/model';
import { Text } from './Text';

interface RichTextViewProps {
  content: RichText;
  onLinkPress: (url: string) => void;
}

function getFontClass({ isBold, isItalic }: TextSpan): string {
  if (isBold) return isItalic ? 'font-bold-italic' : 'font-bold';
  return isItalic ? 'font-italic' : 'font-regular';
}

function Span({ span, onLinkPress }: { span: TextSpan; onLinkPress: (url: string) => void }) {
  const { linkUrl } = span;
  return (
    <NativeText
      role={linkUrl ? 'link' : undefined}
      onPress={linkUrl ? () => onLinkPress(linkUrl) : undefined}
      className={clsx(getFontClass(span), linkUrl && 'text-accent underline')}
    >
      {span.text}
    </NativeText>
  );
}

export function RichTextView({ content, onLinkPress }: RichTextViewProps) {
  return (
    <View className="gap-2.5">
      {content.map((block, blockIndex) => (
        <View key={blockIndex} className="flex-row gap-2">
          {block.listMarker ? (
            <Text isTabular className="min-w-5 text-right text-muted">
              {block.listMarker}
            </Text>
          ) : null}
          <Text selectable className="flex-1">
            {block.spans.map((span, spanIndex) => (
              <Span key={spanIndex} span={span} onLinkPress={onLinkPress} />
            ))}
          </Text>
        </View>
      ))}
    </View>
  );
}
