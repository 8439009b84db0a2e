import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, RichTextView, Text } from '../../components';
import { useOpenUrl } from '../../components/app/useOpenUrl';
import { createQuotation } from '../../domain/messages/quotation';
import { useFormatters } from '../../translations/useFormatters';
import type { OriginalMessage } from './useInitialContent';

interface OriginalMessageCardProps {
  original: OriginalMessage;
  replyText: string;
  isDisabled: boolean;
  onChangeText: (text: string) => void;
}

/** The message being answered, which the user can quote below the reply. */
export function OriginalMessageCard({
  original: { message, body },
  replyText,
  isDisabled,
  onChangeText,
}: OriginalMessageCardProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const openUrl = useOpenUrl();
  const heading = `${message.senderName}, ${formatDateTime(message.sentAt)}:`;

  return (
    <Card className="pt-1.5">
      <View className="min-h-11 flex-row items-center gap-3">
        <Text variant="detail" className="flex-1">
          {heading}
        </Text>
        <Button
          variant="text"
          icon="format-quote"
          label={t('messages.compose.quote')}
          isDisabled={isDisabled || replyText.includes(heading)}
          onPress={() => onChangeText(`${replyText}\n\n${createQuotation(heading, body.content)}`)}
        />
      </View>
      <RichTextView content={body.content} onLinkPress={openUrl} />
    </Card>
  );
}
