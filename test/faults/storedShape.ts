import { isPlainObject, uniq } from 'es-toolkit';

/** A profile's id, or the id of a row in a lookup table. */
const DYNAMIC_KEY_PATTERN = /\d/;

function listFields(value: unknown, path: string): string[] {
  if (Array.isArray(value))
    return [path, ...value.flatMap((item) => listFields(item, `${path}[]`))];
  if (!isPlainObject(value)) return value === null ? [path] : [path, `${path}: ${typeof value}`];
  return Object.entries(value).flatMap(([key, field]) =>
    listFields(field, `${path}.${DYNAMIC_KEY_PATTERN.test(key) ? '*' : key}`),
  );
}

/** Parses a stored value. redux-persist encodes each top-level field of a slice separately. */
export function parseEntry([key, text]: [string, string]) {
  const value = JSON.parse(text);
  if (!key.startsWith('slice:')) return value;
  return Object.fromEntries(
    Object.entries<string>(value).map(([name, field]) => [name, JSON.parse(field)]),
  );
}

/** The path and type of every field of a slice or of a cache partition, without ids or dates. */
export function getValueShape(key: string, value: unknown): string[] {
  const [prefix, , collectionName] = key.split(':');
  return listFields(value, prefix === 'slice' ? key : `${prefix}:${collectionName}`);
}

export function getStoredShape(entries: [string, string][]): string[] {
  return uniq(entries.flatMap((entry) => getValueShape(entry[0], parseEntry(entry)))).sort();
}
