import type { ComponentType } from 'react';

import type { Language } from '../../domain/model';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** A `DateString` or a `TimeString`, according to `mode`. */
  value: string;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  language: Language;
  colorScheme: 'light' | 'dark';
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** A modal picker that is open while it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
