import type { DateString, MessageBody, Resource, ResourceRecords } from '../domain/model';

export interface UnreadableRecord {
  /** The domain id of the record, or null when even that could not be read. */
  id: string | null;
  fieldPath: string;
}

export interface RecordBatch<R extends Resource> {
  records: ResourceRecords[R][];
  /** Malformed records. Their cached versions are kept. */
  unreadableRecords: UnreadableRecord[];
  /** True for a stored record that this response covers, and so deletes by omitting it. */
  isInScope: (storedRecord: ResourceRecords[R]) => boolean;
  /** From a journal whose message list contains the full text. */
  messageBodies?: MessageBody[];
  /** True when an older page of messages exists. */
  hasMorePages?: boolean;
  /** From a journal that reveals the class only in the timetable. */
  classKey?: string;
}

export interface ResourceTask<R extends Resource> {
  resource: R;
  /**
   * Names the part of the resource that the task loads, such as `grades:2026:points`. The first
   * load of a scope reports no changes, so the key includes the school year or week, never today's
   * date. It appears in the connection report, so it holds no personal data or journal ids.
   */
  scopeKey: string;
  /** The Monday of a timetable task. */
  weekStart?: DateString;
  /** `routine` tasks run in every sync, `daily` ones once a day, or hourly on a manual refresh. */
  refresh: 'routine' | 'daily';
  /** True for a part, such as point grades, whose absence leaves the resource available. */
  isSupplementary?: boolean;
  /** Rejects with a `JournalError`. Tasks run concurrently and may share one request. */
  load: () => Promise<RecordBatch<R>>;
}

export type SyncTask = { [R in Resource]: ResourceTask<R> }[Resource];
