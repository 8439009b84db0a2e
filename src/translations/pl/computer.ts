import type { computer as english } from '../en/computer';
import type { PolishTranslation } from '../polishTranslation';

export const computer: PolishTranslation<typeof english> = {};
