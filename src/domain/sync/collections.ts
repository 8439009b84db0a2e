import type { JsonValue, MessageBody, ResourceRecords, ScopeState, SharedEvent } from '../model';

interface Lookup {
  id: string;
  value: JsonValue;
}

/** The record type of each collection in a profile's cache. */
export interface CollectionRecords extends ResourceRecords {
  messageBodies: MessageBody;
  sharedEvents: SharedEvent;
  lookups: Lookup;
  scopes: ScopeState;
}

export type CollectionName = keyof CollectionRecords;

export type Collections = { [Name in CollectionName]: readonly CollectionRecords[Name][] };

interface CollectionOrder<Item> {
  /** A collection is sorted by this key, ascending. */
  getSortKey: (record: Item) => string;
  /** Records whose sort keys share this many leading characters are stored in one value. */
  partitionLength: number;
}

const MONTH_LENGTH = 'YYYY-MM'.length;

function orderByMonth<Item>(getSortKey: (record: Item) => string): CollectionOrder<Item> {
  return { getSortKey, partitionLength: MONTH_LENGTH };
}

/** For records that can be large: each one is stored in a value of its own. */
const ORDER_BY_ID: CollectionOrder<{ id: string }> = {
  getSortKey: (record) => record.id,
  partitionLength: Infinity,
};

/** `scopes` is last, so that it is saved after the records that it reports as loaded. */
export const COLLECTION_ORDERS: {
  [Name in CollectionName]: CollectionOrder<CollectionRecords[Name]>;
} = {
  lessons: orderByMonth((lesson) => `${lesson.date} ${lesson.startTime}`),
  freeDays: orderByMonth((freeDay) => freeDay.startDate),
  grades: orderByMonth((grade) => grade.date),
  tests: orderByMonth((event) => event.date),
  homework: orderByMonth((event) => event.date),
  attendance: orderByMonth((entry) => entry.date),
  notes: orderByMonth((note) => note.date),
  luckyNumbers: orderByMonth((luckyNumber) => luckyNumber.date),
  announcements: { getSortKey: ({ date, id }) => `${date} ${id}`, partitionLength: Infinity },
  inbox: orderByMonth((message) => message.sentAt),
  sent: orderByMonth((message) => message.sentAt),
  recipients: { getSortKey: (recipient) => recipient.group, partitionLength: Infinity },
  messageBodies: ORDER_BY_ID,
  sharedEvents: orderByMonth((event) => event.date),
  lookups: ORDER_BY_ID,
  scopes: orderByMonth((scope) => scope.weekStart ?? 'general'),
};

export const COLLECTION_NAMES = Object.keys(COLLECTION_ORDERS) as CollectionName[];

export const EMPTY_COLLECTIONS: Collections = {
  lessons: [],
  freeDays: [],
  grades: [],
  tests: [],
  homework: [],
  attendance: [],
  notes: [],
  luckyNumbers: [],
  announcements: [],
  inbox: [],
  sent: [],
  recipients: [],
  messageBodies: [],
  sharedEvents: [],
  lookups: [],
  scopes: [],
};
