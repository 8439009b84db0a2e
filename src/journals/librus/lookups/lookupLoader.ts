import {
  chunk,
  isEqual,
  isNotNil,
  isPlainObject,
  memoize,
  noop,
  omitBy,
  union,
  uniq,
} from 'es-toolkit';

import type { DateString, JsonValue } from '../../../domain/model';
import type { StudentContext } from '../../journalAdapter';
import { parseRows } from '../../parseResponse';
import type { DataApi } from '../api/dataApi';
import { PRIORITY } from '../api/priority';
import { getRawRows } from '../api/recordList';
import { resolveIfOffered, hasErrorKind } from '../api/responses';
import { getStartYear } from '../schoolYear';
import type { LookupEntries, LookupTable, OptionalId } from './lookupTable';

export interface LookupLoader {
  /** Starts the daily refresh of `tables`, so that it runs beside the request that needs them. */
  prefetch(...tables: LookupTable<JsonValue>[]): void;
  /**
   * Returns the entries of `table`. An id of `ids` is absent only when the journal does not know
   * it: when a failed request leaves that open, this rejects.
   */
  resolveEntries<Value extends JsonValue>(
    table: LookupTable<Value>,
    ids: OptionalId[],
  ): Promise<LookupEntries<Value>>;
  /** Like `resolveEntries`, for a caller that also searches the entries, so it needs the whole table. */
  resolveAllEntries: LookupLoader['resolveEntries'];
}

type CachedTable<Value> = {
  refreshDate: DateString | null;
  entries: LookupEntries<Value>;
  /** Ids that the journal did not know on `refreshDate`. They cause no request until the next day. */
  missingIds: string[];
};

const MAX_IDS_PER_REQUEST = 50;

function isBlank(value: JsonValue): boolean {
  return isPlainObject(value) ? !Object.values(value).some(Boolean) : value === null;
}

/** Creates the loader of one sync, which downloads each table at most once. */
export function createLookupLoader(
  { lookupCache, today }: StudentContext,
  dataApi: DataApi,
): LookupLoader {
  const refreshes = new Map<string, Promise<void>>();
  const requestJson = memoize((path: string) =>
    resolveIfOffered(dataApi.requestJson(path, { priority: PRIORITY.firstScreen })),
  );

  /** Ids can be reused in a new school year, so an earlier year's table is ignored. */
  function readTable<Value extends JsonValue>({ name }: LookupTable<Value>): CachedTable<Value> {
    const cached = lookupCache.get(name) as CachedTable<Value> | undefined;
    if (cached?.refreshDate && getStartYear(cached.refreshDate) === getStartYear(today)) {
      return cached;
    }
    return { refreshDate: null, entries: {}, missingIds: [] };
  }

  function updateTable(
    table: LookupTable<JsonValue>,
    entries: LookupEntries<JsonValue>,
    missingIds: string[],
  ) {
    const cached = readTable(table);
    // A blank row would erase the known name or weight from every record that refers to it.
    const newEntries = omitBy(entries, (value, id) => isBlank(value) && id in cached.entries);
    const updated = {
      refreshDate: today,
      entries: { ...cached.entries, ...(newEntries as LookupEntries<JsonValue>) },
      missingIds: union(cached.refreshDate === today ? cached.missingIds : [], missingIds),
    };
    if (!isEqual(cached, updated)) lookupCache.set(table.name, updated);
  }

  async function fetchEntries(table: LookupTable<JsonValue>, path: string) {
    const json = await requestJson(path);
    const rawRows = json === null ? [] : getRawRows(json, table.rootKey, table.path);
    return Object.fromEntries(parseRows(table.rowSchema, rawRows, table.path, () => null).rows);
  }

  function refreshTable(table: LookupTable<JsonValue>): Promise<void> {
    const refresh =
      refreshes.get(table.name) ??
      fetchEntries(table, table.path).then((entries) => updateTable(table, entries, []));
    refreshes.set(table.name, refresh);
    return refresh;
  }

  /** The leading `0` makes the server return a list for a single id too. */
  async function fetchEntriesById(table: LookupTable<JsonValue>, ids: string[]) {
    if (!table.isQueryableById) return {};
    try {
      return await fetchEntries(table, `${table.path}/0,${ids.map(encodeURIComponent).join(',')}`);
    } catch (error) {
      // The whole table has just loaded, so such an error means that the path has no id form.
      if (hasErrorKind(error, 'serverError', 'malformedResponse')) return {};
      throw error;
    }
  }

  async function loadMissingEntries(table: LookupTable<JsonValue>, ids: string[]) {
    const entries = await fetchEntriesById(table, ids);
    const missingIds = ids.filter((id) => !(id in entries));
    updateTable(table, entries, missingIds);
  }

  function findUnknownIds(table: LookupTable<JsonValue>, ids: string[]): string[] {
    const { entries, missingIds } = readTable(table);
    return ids.filter((id) => !(id in entries) && !missingIds.includes(id));
  }

  /** A stale table serves when its refresh fails. */
  async function refreshIfStale(table: LookupTable<JsonValue>): Promise<void> {
    if (readTable(table).refreshDate !== today) await refreshTable(table).catch(noop);
  }

  async function resolveEntries<Value extends JsonValue>(
    table: LookupTable<Value>,
    optionalIds: OptionalId[],
  ) {
    const ids = uniq(optionalIds).filter(isNotNil).map(String);
    if (ids.length > 0) await refreshIfStale(table);
    if (findUnknownIds(table, ids).length > 0) {
      await refreshTable(table);
      const idChunks = chunk(findUnknownIds(table, ids), MAX_IDS_PER_REQUEST);
      await Promise.all(idChunks.map((idChunk) => loadMissingEntries(table, idChunk)));
    }
    return readTable(table).entries;
  }

  return {
    resolveEntries,
    async resolveAllEntries(table, ids) {
      if (readTable(table).refreshDate === null) await refreshTable(table);
      return resolveEntries(table, ids);
    },
    prefetch(...tables) {
      for (const table of tables) void refreshIfStale(table);
    },
  };
}
