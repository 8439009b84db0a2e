import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useProfileId } from '../../components/app/ProfileScope';
import { useToday } from '../../components/app/useClock';
import { getEventContent } from '../../domain/events/agendaEvent';
import {
  eventFormSchema,
  type EventFormInput,
  type EventFormOutput,
} from '../../domain/events/eventForm';
import type { EventContent, OwnEvent } from '../../domain/model';
import { addDaysToDate } from '../../domain/schoolTime';
import { useAppSelector } from '../../store/hooks';
import { selectNextSchoolDay } from '../../store/timetable/timetableSelectors';

export type EventForm = UseFormReturn<EventFormInput, unknown, EventFormOutput>;

/** A new event is a private test on the next school day, unless `initialValues` differ. */
export function useEventForm(
  storedEvent: OwnEvent | undefined,
  initialValues: Partial<EventContent> = {},
): EventForm {
  const profileId = useProfileId();
  const today = useToday();
  const nextSchoolDate = useAppSelector(
    (state) => selectNextSchoolDay(state, profileId, today)?.date,
  );
  const content = getEventContent(
    storedEvent ?? {
      type: 'test',
      date: nextSchoolDate ?? addDaysToDate(today, 1),
      slot: null,
      subject: null,
      topic: '',
      notes: null,
      ...initialValues,
    },
  );

  return useForm({
    resolver: zodResolver(eventFormSchema),
    mode: 'onChange',
    defaultValues: {
      ...content,
      notes: content.notes ?? '',
      isShared: Boolean(storedEvent?.share),
    },
  });
}
