import type { timetable as english } from '../en/timetable';
import type { PolishTranslation } from '../polishTranslation';

export const timetable: PolishTranslation<typeof english> = {};
