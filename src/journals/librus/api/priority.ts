/** The order in which queued requests leave: other requests wait for a session. */
export const PRIORITY = { session: 3, firstScreen: 2, normal: 1, background: 0 } as const;
