import type { settings as english } from '../en/settings';
import type { PolishTranslation } from '../polishTranslation';

export const settings: PolishTranslation<typeof english> = {};
