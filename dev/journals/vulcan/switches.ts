/** A protocol status in place of an endpoint's answer. */
export interface StatusOverride {
  code: number;
  message?: string;
  /** Defaults to 200, with which the server reports protocol errors. */
  httpStatus?: number;
}

/** The points on which real servers differ or are not known. Assign a field at any time. */
export interface VulcanSwitches {
  /** `flat` sends `DateAt` and its like, `object` the older date objects. */
  dateShape: 'flat' | 'object' | 'both';
  dateTimeFormat: 'space' | 'iso' | 'isoFraction' | 'isoOffset' | 'isoUtc';
  hasTimeInDates: boolean;
  hasSecondsInTimes: boolean;
  changeLocation: 'row' | 'substitution' | 'both';
  /** When false, substitutions come only from `schedule/changes/byPupil`. */
  isSubstitutionEmbedded: boolean;
  /** When false, `Visible` is absent, and so are the lessons of other groups. */
  hasVisibleField: boolean;
  /** Sends null for every empty list, the `Envelope` included. */
  hasNullLists: boolean;
  hasWeeklyTimetableIds: boolean;
  /** Whether a grade's `Value` already includes its plus or minus. */
  hasModifierInGradeValue: boolean;
  hasApiInRestUrl: boolean;
  hasCapsAsString: boolean;
  hasReadFormat: 'number' | 'boolean';
  /** Decides which messages a full page holds. */
  messageOrder: 'newestFirst' | 'oldestFirst';
  /** Whether an attachment link redirects to its file, as a sharing link does. */
  hasStorageRedirect: boolean;
  isUnderMaintenance: boolean;
  revocationCode: 108 | 154;
  /** Keyed by the path after `mobile/`, such as `grade/byPupil`. `notFound` gives HTTP 404. */
  statusOverrides: Record<string, StatusOverride | 'notFound'>;
}

export function createDefaultSwitches(): VulcanSwitches {
  return {
    dateShape: 'flat',
    dateTimeFormat: 'space',
    hasTimeInDates: false,
    hasSecondsInTimes: false,
    changeLocation: 'both',
    isSubstitutionEmbedded: true,
    hasVisibleField: true,
    hasNullLists: false,
    hasWeeklyTimetableIds: false,
    hasModifierInGradeValue: false,
    hasApiInRestUrl: true,
    hasCapsAsString: false,
    hasReadFormat: 'number',
    messageOrder: 'newestFirst',
    hasStorageRedirect: true,
    isUnderMaintenance: false,
    revocationCode: 108,
    statusOverrides: {},
  };
}
