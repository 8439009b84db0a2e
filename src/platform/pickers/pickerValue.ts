import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

import type { DateTimePickerProps } from './dateTimePicker';

type PickerMode = DateTimePickerProps['mode'];

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** A time is placed on a day without a clock change, on which every hour exists. */
const REFERENCE_DATE = new Date(2026, 0, 15);

/** Native pickers show a `Date` in the phone's zone, so both conversions use that zone. */
export function parsePickerValue(mode: PickerMode, value: string): Date {
  return parse(value, VALUE_FORMATS[mode], REFERENCE_DATE);
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  return format(date, VALUE_FORMATS[mode]);
}
