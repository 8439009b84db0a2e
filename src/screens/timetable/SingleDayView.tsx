import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, SegmentedControl } from '../../components';
import type { DateString } from '../../domain/model';
import type { SchoolDay } from '../../domain/timetable/schoolDay';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { useFormatters } from '../../translations/useFormatters';
import { DayList } from './DayList';

interface SingleDayViewProps {
  days: SchoolDay[];
  initialDate: DateString;
}

/** Replaces the grid when its columns would be too narrow for the font size. */
export function SingleDayView({ days, initialDate }: SingleDayViewProps) {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const [selectedDate, setSelectedDate] = useState<DateString | null>(null);
  // Chips wrap onto a second line; segments would truncate their labels.
  const DayPicker = useIsLargeText() ? ChipGroup : SegmentedControl;
  const day = days.find(({ date }) => date === (selectedDate ?? initialDate)) ?? days[0];
  if (!day) return null;

  return (
    <>
      <DayPicker
        label={t('timetable.day')}
        options={days.map(({ date }) => ({ value: date, label: formatWeekday(date) }))}
        value={day.date}
        onChange={setSelectedDate}
      />
      <DayList key={day.date} day={day} />
    </>
  );
}
