import type { OwnEvent } from '../../domain/model';
import type { OwnEventsState } from '../../store/agenda/ownEventsSlice';

/** About 2,000 short events. The rest of the 1 MB of a stored value is left for the share queue. */
const MAX_OWN_EVENT_BYTES = 600_000;

export class EventLimitError extends Error {
  override readonly name = 'EventLimitError';

  constructor(byteCount: number) {
    super(`Own events would take ${byteCount} bytes; the limit is ${MAX_OWN_EVENT_BYTES}`);
  }
}

/** redux-persist serialises each field, and then the object of those strings. */
function countStoredBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(JSON.stringify(value))).length;
}

/** Throws `EventLimitError` when saving `event` would exceed `MAX_OWN_EVENT_BYTES`. */
export function assertWithinEventLimit({ events }: OwnEventsState, event: OwnEvent): void {
  const byteCount = countStoredBytes([...events.filter(({ id }) => id !== event.id), event]);
  if (byteCount > MAX_OWN_EVENT_BYTES) throw new EventLimitError(byteCount);
}
