import { upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AgendaEvent, DateString } from '../../domain/model';
import { joinParts } from '../../domain/text';
import type { IconName } from '../../theme/icons';
import { useFormatters } from '../../translations/useFormatters';
import { useToday } from '../app/useClock';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { SHARE_STATUS_ICONS } from './shareStatusIcons';

/** A component of its own, so that only rows with a date subscribe to the clock. */
function DatedSummary({ date, parts }: { date: DateString; parts: string[] }) {
  const relativeDay = useFormatters().formatRelativeDay(date, useToday());
  return <Text variant="detail">{joinParts([upperFirst(relativeDay), ...parts])}</Text>;
}

function IconLine({
  icon,
  text,
  isWarning,
}: {
  icon: IconName;
  text: string;
  isWarning?: boolean;
}) {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={15} color={isWarning ? 'warning' : 'muted'} />
      <Text variant="detail" className={isWarning ? 'shrink text-warning' : 'shrink'}>
        {text}
      </Text>
    </View>
  );
}

export function EventRowDetails({ event, showDate }: { event: AgendaEvent; showDate: boolean }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { date, subject, slot, startTime, attachments, authorName, shareStatus } = event;
  const position =
    slot === null ? startTime && formatTime(startTime) : t('agenda.row.lesson', { slot });
  const parts = [subject, position].filter((part) => part !== null);

  return (
    <>
      {showDate && <DatedSummary date={date} parts={parts} />}
      {!showDate && parts.length > 0 && (
        <Text variant="detail">{upperFirst(joinParts(parts))}</Text>
      )}
      {attachments.length > 0 && (
        <IconLine
          icon="attach-file"
          text={t('agenda.row.fileCount', { count: attachments.length })}
        />
      )}
      {authorName !== null && (
        <IconLine icon="groups" text={t('agenda.row.sharedBy', { name: authorName })} />
      )}
      {shareStatus !== null && (
        <IconLine
          icon={SHARE_STATUS_ICONS[shareStatus]}
          text={t(`agenda.shareStatus.${shareStatus}`)}
          isWarning={shareStatus !== 'private' && shareStatus !== 'published'}
        />
      )}
    </>
  );
}
