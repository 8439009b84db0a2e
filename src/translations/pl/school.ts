import type { school as english } from '../en/school';
import type { PolishTranslation } from '../polishTranslation';

export const school: PolishTranslation<typeof english> = {};
