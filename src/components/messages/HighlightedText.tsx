import { Text as NativeText } from 'react-native';

import { splitByHighlights } from '../../domain/search';
import { useTheme } from '../../theme/useTheme';
import { Text, type TextProps } from '../text/Text';

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  /** The result of `parseSearchQuery`. */
  terms: readonly string[];
}

export function HighlightedText({ text, terms, ...textProps }: HighlightedTextProps) {
  const { foreground, background } = useTheme().tints.amber;
  return (
    <Text {...textProps}>
      {splitByHighlights(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <NativeText
            key={index}
            className="font-extrabold"
            style={{ color: foreground, backgroundColor: background }}
          >
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
