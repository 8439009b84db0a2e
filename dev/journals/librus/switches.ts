export type ResourceFault = 'insufficientScopes' | 'forbidden' | 'disabled' | 'htmlError';

/** Tests assign to these fields. They apply to every account. */
export interface LibrusSwitches {
  isUnderMaintenance: boolean;
  isCaptchaRequired: boolean;
  /** The login chain stops at a page that asks the user to accept new terms. */
  isActionRequired: boolean;
  isAccountExpired: boolean;
  isMessagesModuleOff: boolean;
  /** Without the paid add-on, the bearer API refuses homework. */
  isPremium: boolean;
  /** Keyed by the exact path of a gateway resource, such as `Grades` or `Grades/Categories`. */
  resourceFaults: Record<string, ResourceFault | undefined>;
  /** How many polls of each new download link report that the file is not ready. */
  downloadNotReadyCount: number;
  downloadForm: 'getFile' | 'singleUseKey';
  isDownloadFailing: boolean;
}

export function createSwitches(): LibrusSwitches {
  return {
    isUnderMaintenance: false,
    isCaptchaRequired: false,
    isActionRequired: false,
    isAccountExpired: false,
    isMessagesModuleOff: false,
    isPremium: true,
    resourceFaults: {},
    downloadNotReadyCount: 0,
    downloadForm: 'getFile',
    isDownloadFailing: false,
  };
}

export function createCounters() {
  return {
    passwordSubmissions: 0,
    rejectedLogins: 0,
    /** Requests for the body of a received message, which mark it as read. */
    messageBodyRequests: 0,
    downloads: 0,
  };
}
