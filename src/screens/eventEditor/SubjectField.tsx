import { union } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Select } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { useToday } from '../../components/app/useClock';
import { findSlotOnDay } from '../../domain/events/eventSlot';
import { findNextSubjectLesson, getSchoolDay } from '../../domain/timetable/schoolDay';
import { selectSubjectNames } from '../../store/agenda/subjectSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectTimetable } from '../../store/timetable/timetableSelectors';
import { useFormatters } from '../../translations/useFormatters';
import type { EventForm } from './useEventForm';
import { useScheduleValues } from './useScheduleValues';

/** After a subject is chosen, it offers that subject's next lesson as the event's date. */
export function SubjectField({ form }: { form: EventForm }) {
  const { t } = useTranslation();
  const { formatMediumDate } = useFormatters();
  const profileId = useProfileId();
  const today = useToday();
  const timetable = useAppSelector((state) => selectTimetable(state, profileId));
  const subjectNames = useAppSelector((state) => selectSubjectNames(state, profileId));
  const { date, slot, subject, setScheduleValues } = useScheduleValues(form);
  const [chosenSubject, setChosenSubject] = useState<string | null>(null);

  const nextLesson =
    subject !== null && subject === chosenSubject
      ? findNextSubjectLesson(timetable, subject, today)
      : null;
  const options = union(subjectNames, subject === null ? [] : [subject]).map((name) => ({
    value: name,
    label: name,
  }));

  function selectSubject(newSubject: string | null): void {
    const { lessons } = getSchoolDay(timetable, date);
    setChosenSubject(newSubject);
    setScheduleValues({ subject: newSubject, slot: findSlotOnDay(lessons, slot, newSubject) });
  }

  return (
    <>
      <Select
        label={t('agenda.editor.subject')}
        options={[{ value: null, label: t('common.none') }, ...options]}
        value={subject}
        placeholder={t('common.none')}
        onChange={selectSubject}
      />
      {nextLesson && (nextLesson.date !== date || nextLesson.slot !== slot) && (
        <Banner
          variant="info"
          icon="event"
          message={t(
            nextLesson.slot === null ? 'agenda.editor.nextExtraClass' : 'agenda.editor.nextLesson',
            { date: formatMediumDate(nextLesson.date), slot: nextLesson.slot },
          )}
          action={{
            label: t('agenda.editor.useNextLesson'),
            onPress: () => setScheduleValues({ date: nextLesson.date, slot: nextLesson.slot }),
          }}
        />
      )}
    </>
  );
}
