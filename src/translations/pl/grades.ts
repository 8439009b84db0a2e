import type { grades as english } from '../en/grades';
import type { PolishTranslation } from '../polishTranslation';

export const grades: PolishTranslation<typeof english> = {};
