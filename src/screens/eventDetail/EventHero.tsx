import { upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeroCard, Text } from '../../components';
import { useProfile } from '../../components/app/ProfileScope';
import { useToday } from '../../components/app/useClock';
import { isOverdue } from '../../domain/events/agendaSections';
import type { AgendaEvent } from '../../domain/model';
import { countDaysBetween } from '../../domain/schoolTime';
import { useFormatters } from '../../translations/useFormatters';

export function EventHero({ event }: { event: AgendaEvent }) {
  const { t } = useTranslation();
  const { formatLongDate, formatRelativeDay } = useFormatters();
  const today = useToday();
  const schoolYearStartDate = useProfile().schoolYear.startDate;
  const dayCount = countDaysBetween(today, event.date);
  const isEventOverdue = isOverdue(event, { today, schoolYearStartDate });

  function describeDistance(): string {
    if (Math.abs(dayCount) <= 1) return formatRelativeDay(event.date, today);
    const key = dayCount > 0 ? 'agenda.detail.daysLeft' : 'agenda.detail.daysAgo';
    return t(key, { count: Math.abs(dayCount) });
  }

  const distance = describeDistance();
  const deadline =
    event.type === 'homework' ? t('agenda.detail.due', { distance }) : upperFirst(distance);

  return (
    <HeroCard className="gap-1">
      {event.subject !== null && (
        <Text variant="label" className="text-hero-muted">
          {event.subject}
        </Text>
      )}
      <Text variant="headline" role="heading" selectable className="text-on-hero">
        {event.topic}
      </Text>
      <View accessible className="mt-3">
        <Text variant="detail" className={isEventOverdue ? 'text-hero-accent' : 'text-hero-muted'}>
          {isEventOverdue ? t('agenda.detail.overdue', { deadline }) : deadline}
        </Text>
        <Text variant="section" className="text-on-hero">
          {formatLongDate(event.date)}
        </Text>
      </View>
    </HeroCard>
  );
}
