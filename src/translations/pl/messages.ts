import type { messages as english } from '../en/messages';
import type { PolishTranslation } from '../polishTranslation';

export const messages: PolishTranslation<typeof english> = {};
