import type { RootState } from '../rootReducer';

export const selectBrowserLinks = (state: RootState) => state.notificationLog.browserLinks;

export const selectLinkedBrowserCount = (state: RootState) => selectBrowserLinks(state).length;
