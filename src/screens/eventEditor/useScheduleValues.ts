import { useWatch } from 'react-hook-form';

import type { EventContent } from '../../domain/model';
import type { EventForm } from './useEventForm';

type ScheduleValues = Pick<EventContent, 'date' | 'slot' | 'subject'>;

/** The date, lesson and subject of the form, which change together. */
export function useScheduleValues({ control, setValue }: EventForm) {
  const [date, slot, subject] = useWatch({ control, name: ['date', 'slot', 'subject'] });

  function setScheduleValues(changes: Partial<ScheduleValues>): void {
    const values = { date, slot, subject, ...changes };
    setValue('date', values.date, { shouldDirty: true, shouldValidate: true });
    setValue('slot', values.slot, { shouldDirty: true });
    setValue('subject', values.subject, { shouldDirty: true });
  }

  return { date, slot, subject, setScheduleValues };
}
