import { compact } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Divider, RichTextView, Text } from '../../components';
import { useToday } from '../../components/app/useClock';
import { useOpenUrl } from '../../components/app/useOpenUrl';
import { AttachmentList } from '../../components/attachments/AttachmentList';
import type { Announcement } from '../../domain/model';
import { joinParts } from '../../domain/text';
import { useFormatters } from '../../translations/useFormatters';

export const AnnouncementCard = memo(function AnnouncementCard({
  announcement: { title, author, date, endDate, content, attachments },
}: {
  announcement: Announcement;
}) {
  const { t } = useTranslation();
  const { formatRelativeDay, formatShortDate } = useFormatters();
  const today = useToday();
  const openUrl = useOpenUrl();
  const details = compact([
    author,
    formatRelativeDay(date, today),
    endDate && t('school.announcements.validUntil', { date: formatShortDate(endDate) }),
  ]);

  return (
    <Card isPadded={false}>
      <View className="gap-2.5 p-4">
        <View className="gap-0.5">
          <Text variant="section" role="heading">
            {title}
          </Text>
          <Text variant="detail">{joinParts(details)}</Text>
        </View>
        <RichTextView content={content} onLinkPress={openUrl} />
      </View>
      {attachments.length > 0 && <Divider />}
      <AttachmentList attachments={attachments} />
    </Card>
  );
});
