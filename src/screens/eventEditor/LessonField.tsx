import { range, uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, PickerField, SubjectTile } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { isLessonHeld } from '../../domain/timetable/schoolDay';
import { useAppSelector } from '../../store/hooks';
import { selectSchoolDay } from '../../store/timetable/timetableSelectors';
import { useFormatters } from '../../translations/useFormatters';
import type { EventForm } from './useEventForm';
import { useScheduleValues } from './useScheduleValues';

interface LessonChoice {
  slot: number;
  subject: string | null;
  startTime: string | null;
}

/** Offered on a day whose timetable is not stored. */
const UNKNOWN_DAY_CHOICES: LessonChoice[] = range(0, 11).map((slot) => ({
  slot,
  subject: null,
  startTime: null,
}));

export function LessonField({ form, className }: { form: EventForm; className?: string }) {
  const { t } = useTranslation();
  const { formatTime, formatLongDate } = useFormatters();
  const profileId = useProfileId();
  const { date, slot, subject, setScheduleValues } = useScheduleValues(form);
  const { lessons } = useAppSelector((state) => selectSchoolDay(state, profileId, date));
  const [isPicking, setIsPicking] = useState(false);

  const lessonChoices = lessons
    .filter(isLessonHeld)
    .flatMap((lesson) => (lesson.slot === null ? [] : [{ ...lesson, slot: lesson.slot }]));
  const choices: LessonChoice[] =
    lessonChoices.length > 0
      ? uniqBy(lessonChoices, (choice) => `${choice.slot} ${choice.subject}`)
      : UNKNOWN_DAY_CHOICES;
  const slotChoices = choices.filter((choice) => choice.slot === slot);
  const selectedChoice = slotChoices.find((choice) => choice.subject === subject) ?? slotChoices[0];

  const appendStartTime = (text: string, choice?: LessonChoice) =>
    choice?.startTime ? `${text} · ${formatTime(choice.startTime)}` : text;

  const options = choices.map((choice, index) => {
    const position = appendStartTime(t('common.lessonNumber', { slot: choice.slot }), choice);
    if (choice.subject === null) return { value: index, label: position };
    const leading = <SubjectTile subject={choice.subject} size="small" />;
    return { value: index, label: choice.subject, detail: position, leading };
  });

  function selectChoice(index: number | null): void {
    const choice = index === null ? undefined : choices[index];
    setScheduleValues({ slot: choice?.slot ?? null, subject: choice?.subject ?? subject });
  }

  return (
    <>
      <PickerField
        label={t('agenda.editor.lesson')}
        value={slot === null ? null : appendStartTime(String(slot), selectedChoice)}
        placeholder={t('common.none')}
        onPress={() => setIsPicking(true)}
        className={className}
      />
      <OptionSheet
        isVisible={isPicking}
        onClose={() => setIsPicking(false)}
        title={t('agenda.editor.lesson')}
        message={formatLongDate(date)}
        options={[{ value: null, label: t('common.none') }, ...options]}
        value={selectedChoice ? choices.indexOf(selectedChoice) : null}
        onChange={selectChoice}
      />
    </>
  );
}
