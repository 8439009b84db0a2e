/** `YYYY-MM-DD` in Europe/Warsaw. Like the other time strings, it sorts chronologically as text. */
export type DateString = string;

/** `HH:mm` in Europe/Warsaw. */
export type TimeString = string;

/** `YYYY-MM-DD HH:mm:ss` in Europe/Warsaw. */
export type DateTimeString = string;

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: DateString;
  endDate: DateString;
}
