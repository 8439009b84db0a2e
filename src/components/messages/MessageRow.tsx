import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { compact } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Message } from '../../domain/model';
import { getDatePart, getTimePart } from '../../domain/schoolTime';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { useFormatters } from '../../translations/useFormatters';
import { useToday } from '../app/useClock';
import { Avatar } from '../badges/Avatar';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { HighlightedText } from './HighlightedText';

const NO_TERMS: readonly string[] = [];

interface MessageRowProps {
  message: Message;
  /** The search terms to highlight. */
  terms?: readonly string[];
  /** Replaces the preview. */
  snippet?: string;
}

/** Opens the message on a tap. */
export const MessageRow = memo(function MessageRow({
  message,
  terms = NO_TERMS,
  snippet = message.preview,
}: MessageRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime, formatRelativeDay } = useFormatters();
  const today = useToday();
  const isLargeText = useIsLargeText();

  const isUnread = !message.isRead;
  const names =
    message.folder === 'sent'
      ? message.recipientNames.join(', ') || t('messages.unknownRecipient')
      : message.senderName || t('messages.unknownSender');
  const subject = message.subject || t('messages.noSubject');
  const date = getDatePart(message.sentAt);
  const dateLabel =
    date === today ? formatTime(getTimePart(message.sentAt)) : formatRelativeDay(date, today);
  const labelParts = compact([
    isUnread && t('messages.unread'),
    names,
    subject,
    dateLabel,
    message.hasAttachments && t('messages.hasAttachments'),
    snippet,
  ]);
  const lineCount = isLargeText ? 2 : 1;

  return (
    <Pressable
      role="button"
      aria-label={labelParts.join(', ')}
      onPress={() => navigation.navigate('Message', { messageId: message.id })}
      className="flex-row items-center gap-3 px-4 py-3 active:opacity-60"
    >
      <Avatar name={names.split(', ')[0] ?? names} />
      <View className="flex-1">
        <View className={clsx(!isLargeText && 'flex-row items-center gap-2')}>
          <HighlightedText
            text={names}
            terms={terms}
            variant="rowTitle"
            numberOfLines={lineCount}
            className={clsx(!isLargeText && 'flex-1', isUnread ? 'font-bold' : 'font-medium')}
          />
          <View className="flex-row items-center gap-1">
            {message.hasAttachments && <Icon name="attach-file" color="muted" size={16} />}
            {isUnread && <View className="h-2 w-2 rounded-full bg-accent" />}
            <Text variant="detail" isTabular className={clsx(isUnread && 'font-bold text-accent')}>
              {dateLabel}
            </Text>
          </View>
        </View>
        <HighlightedText
          text={subject}
          terms={terms}
          variant="label"
          numberOfLines={lineCount}
          className={isUnread ? 'font-bold' : 'font-medium'}
        />
        {snippet !== '' && (
          <HighlightedText text={snippet} terms={terms} variant="detail" numberOfLines={1} />
        )}
      </View>
    </Pressable>
  );
});
