import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type TextInput } from 'react-native';

import { TextField } from '../../components';
import {
  MAX_SUBJECT_LENGTH,
  MAX_TEXT_LENGTH,
  type DraftErrorCode,
  type DraftErrors,
} from '../../domain/messages/draft';
import type { OutgoingMessage } from '../../domain/model';
import { RecipientsField } from './RecipientsField';

/** A character counter appears when this fraction of a limit is used. */
const COUNTER_THRESHOLD = 0.8;

/** The text field fits between the header, the Send button and a keyboard, and scrolls by itself. */
const RESERVED_HEIGHT = 560;
const MIN_TEXT_HEIGHT = 120;

interface ComposeFieldsProps {
  content: OutgoingMessage;
  errors: DraftErrors;
  maxRecipientCount: number;
  isDisabled: boolean;
  textHint: string | undefined;
  onChange: (fields: Partial<OutgoingMessage>) => void;
}

function getVisibleLimit(text: string, maxLength: number): number | undefined {
  return text.length >= maxLength * COUNTER_THRESHOLD ? maxLength : undefined;
}

export function ComposeFields({
  content,
  errors,
  maxRecipientCount,
  isDisabled,
  textHint,
  onChange,
}: ComposeFieldsProps) {
  const { t } = useTranslation();
  const windowHeight = useWindowDimensions().height;
  const textInputRef = useRef<TextInput>(null);

  const describeError = (code: DraftErrorCode | undefined) =>
    code &&
    t(`messages.compose.errors.${code}`, {
      maxRecipientCount,
      maxSubjectLength: MAX_SUBJECT_LENGTH,
      maxTextLength: MAX_TEXT_LENGTH,
    });

  return (
    <>
      <RecipientsField
        recipients={content.recipients}
        error={describeError(errors.recipients)}
        isDisabled={isDisabled}
        onChange={(recipients) => onChange({ recipients })}
      />
      <TextField
        label={t('messages.compose.subject')}
        value={content.subject}
        error={describeError(errors.subject)}
        characterLimit={getVisibleLimit(content.subject, MAX_SUBJECT_LENGTH)}
        readOnly={isDisabled}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => textInputRef.current?.focus()}
        onChangeText={(subject) => onChange({ subject })}
      />
      <TextField
        ref={textInputRef}
        label={t('messages.compose.text')}
        value={content.text}
        error={describeError(errors.text)}
        hint={textHint}
        characterLimit={getVisibleLimit(content.text, MAX_TEXT_LENGTH)}
        readOnly={isDisabled}
        multiline
        style={{ height: Math.max(MIN_TEXT_HEIGHT, windowHeight - RESERVED_HEIGHT) }}
        onChangeText={(text) => onChange({ text })}
      />
    </>
  );
}
