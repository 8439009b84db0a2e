import type { notifications as english } from '../en/notifications';
import type { PolishTranslation } from '../polishTranslation';

export const notifications: PolishTranslation<typeof english> = {};
