import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailRow, RowGroup } from '../../components';
import { SHARE_STATUS_ICONS } from '../../components/events/shareStatusIcons';
import type { AgendaEvent } from '../../domain/model';
import { joinParts } from '../../domain/text';
import { useFormatters } from '../../translations/useFormatters';

type Fact = Omit<ComponentProps<typeof DetailRow>, 'value'> & { value: string | null };

export function EventFacts({ event }: { event: AgendaEvent }) {
  const { t } = useTranslation();
  const { formatTime, formatLongDate } = useFormatters();
  const { slot, startTime, teacher, assignedDate, authorName, shareStatus } = event;
  const timeParts = [
    slot === null ? null : t('common.lessonNumber', { slot }),
    startTime && formatTime(startTime),
  ].filter(Boolean);

  const facts: Fact[] = [
    { icon: 'schedule', label: t('agenda.detail.time'), value: joinParts(timeParts) },
    { icon: 'person', label: t('agenda.detail.teacher'), value: teacher },
    {
      icon: 'event',
      label: t('agenda.detail.assigned'),
      value: assignedDate && formatLongDate(assignedDate),
    },
    { icon: 'groups', label: t('agenda.detail.author'), value: authorName },
    {
      icon: SHARE_STATUS_ICONS[shareStatus ?? 'private'],
      label: t('agenda.detail.visibility'),
      value: shareStatus && t(`agenda.shareStatus.${shareStatus}`),
    },
  ];
  const rows = facts.flatMap(({ value, ...fact }) =>
    value ? [<DetailRow key={fact.label} {...fact} value={value} />] : [],
  );

  return rows.length > 0 ? <RowGroup>{rows}</RowGroup> : null;
}
