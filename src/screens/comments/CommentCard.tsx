import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconTile, Tag, Text } from '../../components';
import { useToday } from '../../components/app/useClock';
import { useIsUnseen } from '../../components/app/useIsUnseen';
import type { Note } from '../../domain/model';
import { joinParts } from '../../domain/text';
import { useFormatters } from '../../translations/useFormatters';

const CATEGORY_APPEARANCES = {
  positive: { tint: 'green', icon: 'thumb-up' },
  negative: { tint: 'red', icon: 'thumb-down' },
  neutral: { tint: 'gray', icon: 'chat-bubble' },
} as const;

export const CommentCard = memo(function CommentCard({ note }: { note: Note }) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const today = useToday();
  const isNew = useIsUnseen('note', note.id);
  const appearance = CATEGORY_APPEARANCES[note.category];
  const categoryLabel = t(`school.comments.categories.${note.category}`);

  return (
    <Card accessible className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <IconTile {...appearance} />
        <View className="flex-1">
          <Text variant="rowTitle" tint={appearance.tint} className="font-bold">
            {categoryLabel}
          </Text>
          <Text variant="detail">
            {joinParts([note.teacher, formatRelativeDay(note.date, today)])}
          </Text>
        </View>
        {isNew && (
          <View>
            <Tag label={t('common.new')} tint="red" />
          </View>
        )}
      </View>
      <Text selectable>{note.text}</Text>
      {note.categoryName ? <Tag label={note.categoryName} tint="gray" /> : null}
    </Card>
  );
});
