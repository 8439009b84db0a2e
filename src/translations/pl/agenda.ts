import type { agenda as english } from '../en/agenda';
import type { PolishTranslation } from '../polishTranslation';

export const agenda: PolishTranslation<typeof english> = {};
