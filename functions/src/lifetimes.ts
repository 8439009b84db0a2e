const MINUTE_MS = 60_000;

export const DAY_MS = 24 * 60 * MINUTE_MS;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const ATTEMPT_WINDOW_MS = 15 * MINUTE_MS;
export const TEMPORARY_LINK_LIFETIME_MS = 8 * 60 * MINUTE_MS;
export const RELAYED_ITEM_LIFETIME_MS = 7 * DAY_MS;
export const PAST_EVENT_LIFETIME_MS = 90 * DAY_MS;
