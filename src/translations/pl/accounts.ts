import type { accounts as english } from '../en/accounts';
import type { PolishTranslation } from '../polishTranslation';

export const accounts: PolishTranslation<typeof english> = {};
