export const LOOPBACK_HOST = '127.0.0.1';

export const APP_PORT = 8081;
export const APP_URL = `http://${LOOPBACK_HOST}:${APP_PORT}`;
/** `?fontScale=2` shows the preview as a phone does at 200 % font size. */
export const FONT_SCALE_PARAMETER = 'fontScale';

export const JOURNAL_SERVER_PORT = 8090;
export const JOURNAL_SERVER_URL = `http://${LOOPBACK_HOST}:${JOURNAL_SERVER_PORT}/exchange`;

/** The `demo-` prefix keeps the Firebase CLI and SDK away from every real project. */
export const FIREBASE_PROJECT_ID = 'demo-kajet';
