import { Pressable, View } from 'react-native';

import { Avatar } from '../../components';
import { CheckboxIndicator } from '../../components/controls/CheckboxIndicator';
import { HighlightedText } from '../../components/messages/HighlightedText';
import type { Recipient } from '../../domain/model';
import { joinParts } from '../../domain/text';

interface RecipientRowProps {
  recipient: Recipient;
  terms: readonly string[];
  isSelected: boolean;
  onToggle: (recipient: Recipient) => void;
}

export function RecipientRow({ recipient, terms, isSelected, onToggle }: RecipientRowProps) {
  const { name, description } = recipient;
  return (
    <Pressable
      role="checkbox"
      aria-label={joinParts([name, description], ', ')}
      aria-checked={isSelected}
      onPress={() => onToggle(recipient)}
      className="min-h-14 flex-row items-center gap-3 px-4 py-2.5 active:opacity-60"
    >
      <Avatar name={name} />
      <View className="flex-1">
        <HighlightedText text={name} terms={terms} variant="rowTitle" />
        {description ? <HighlightedText text={description} terms={terms} variant="detail" /> : null}
      </View>
      <CheckboxIndicator isChecked={isSelected} />
    </Pressable>
  );
}
