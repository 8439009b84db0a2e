import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components';
import {
  MAX_NOTES_LENGTH,
  MAX_TOPIC_LENGTH,
  parseEventFormErrorCode,
} from '../../domain/events/eventForm';
import type { EventForm } from './useEventForm';

const CHARACTER_LIMITS = { topic: MAX_TOPIC_LENGTH, notes: MAX_NOTES_LENGTH };

export function EventTextField({ form, name }: { form: EventForm; name: 'topic' | 'notes' }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const errorCode = parseEventFormErrorCode(error?.message);

  return (
    <TextField
      ref={ref}
      label={t(`agenda.editor.${name}`)}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      multiline={name === 'notes'}
      characterLimit={CHARACTER_LIMITS[name]}
      error={errorCode && t(`agenda.editor.errors.${errorCode}`)}
    />
  );
}
