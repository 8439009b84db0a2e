import type { home as english } from '../en/home';
import type { PolishTranslation } from '../polishTranslation';

export const home: PolishTranslation<typeof english> = {};
