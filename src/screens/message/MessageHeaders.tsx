import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Button, Text } from '../../components';
import type { Message } from '../../domain/model';
import { useFormatters } from '../../translations/useFormatters';

const COLLAPSED_RECIPIENT_COUNT = 3;

interface MessageHeadersProps {
  message: Message;
  recipientNames: readonly string[];
}

export function MessageHeaders({ message, recipientNames }: MessageHeadersProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const senderName = message.senderName || t('messages.unknownSender');
  const visibleNames = recipientNames.slice(0, isExpanded ? undefined : COLLAPSED_RECIPIENT_COUNT);
  const hiddenCount = recipientNames.length - visibleNames.length;

  return (
    <View className="gap-3">
      <Text variant="headline" role="heading" selectable>
        {message.subject || t('messages.noSubject')}
      </Text>
      <View className="flex-row gap-3">
        <Avatar name={senderName} />
        <View className="flex-1">
          <Text variant="rowTitle">{senderName}</Text>
          <Text variant="detail">{formatDateTime(message.sentAt)}</Text>
          {visibleNames.length > 0 && (
            <Text variant="detail">
              {t('messages.message.recipients', { names: visibleNames.join(', ') })}
            </Text>
          )}
          {hiddenCount > 0 && (
            <Button
              variant="text"
              label={t('messages.message.showAllRecipients', { count: hiddenCount })}
              onPress={() => setIsExpanded(true)}
              className="-ml-1 self-start"
            />
          )}
        </View>
      </View>
    </View>
  );
}
