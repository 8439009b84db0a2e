import type { family as english } from '../en/family';
import type { PolishTranslation } from '../polishTranslation';

export const family: PolishTranslation<typeof english> = {};
