import type { RootState } from '../rootReducer';
import type { ProfileLog } from './notificationLogSlice';

const EMPTY_PROFILE_LOG: ProfileLog = {};

export function selectProfileLog(state: RootState, profileId: string): ProfileLog {
  return state.notificationLog.profileLogs[profileId] ?? EMPTY_PROFILE_LOG;
}

export const selectBrowserLinks = (state: RootState) => state.notificationLog.browserLinks;

export const selectLinkedBrowserCount = (state: RootState) => selectBrowserLinks(state).length;
