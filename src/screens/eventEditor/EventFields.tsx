import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup } from '../../components';
import { EVENT_TYPES } from '../../domain/model';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { DateField } from './DateField';
import { EventTextField } from './EventTextField';
import { LessonField } from './LessonField';
import { SubjectField } from './SubjectField';
import type { EventForm } from './useEventForm';

export function EventFields({ form }: { form: EventForm }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { field: typeField } = useController({ control: form.control, name: 'type' });

  return (
    <>
      <ChipGroup
        label={t('agenda.editor.type')}
        options={EVENT_TYPES.map((value) => ({ value, label: t(`common.eventTypes.${value}`) }))}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      <EventTextField form={form} name="topic" />
      <View className={isLargeText ? 'gap-3' : 'flex-row gap-3'}>
        <DateField form={form} className={isLargeText ? undefined : 'flex-[5]'} />
        <LessonField form={form} className={isLargeText ? undefined : 'flex-[3]'} />
      </View>
      <SubjectField form={form} />
      <EventTextField form={form} name="notes" />
    </>
  );
}
