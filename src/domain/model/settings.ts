import type { ChangeKind } from './change';
import type { TimeString } from './time';

export type Language = 'pl' | 'en';

export type LocalizedText = Record<Language, string>;

export type SyncInterval = 30 | 60 | 120 | 'manual';

export interface Settings {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | Language;
  notifyTypes: Record<ChangeKind, boolean>;
  nightSilence: boolean;
  silenceFrom: TimeString;
  silenceTo: TimeString;
  luckyPopup: boolean;
  luckyPopupOnlyOwnNumber: boolean;
  bellOffsetSec: number;
  syncMinutes: SyncInterval;
  /** Null selects the first profile. */
  widgetProfileId: string | null;
}
