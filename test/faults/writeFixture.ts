// Writes the fixture of the current storage format: `npx tsx test/faults/writeFixture.ts`.
// The fixture of a released format is never written again.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { install } from '@sinonjs/fake-timers';

import { getDatePart, getTimePart, toTimestamp } from '../../src/domain/schoolTime';
import { STORAGE_FORMAT_VERSION } from '../../src/store/persistence/storageFormat';
import { createFakeCloudServer } from '../fakes/fakeCloud';
import { createTestPhone } from '../support/testPhone';
import { START_TIME } from './fakeTimers';
import { performFullRun } from './fullRun';
import { getValueShape, parseEntry } from './storedShape';
import { copyStoredState } from './storedState';

/** Keeps the slices, and only those cached records that show a field which no earlier one does. */
function removeRedundantRecords(entries: [string, string][]): [string, string][] {
  const knownFields = new Set<string>();
  return entries.flatMap(([key, text]): [string, string][] => {
    if (key.startsWith('slice:')) return [[key, text]];
    const records = parseEntry([key, text]).filter((record: unknown) => {
      const knownCount = knownFields.size;
      for (const field of getValueShape(key, [record])) knownFields.add(field);
      return knownFields.size > knownCount;
    });
    return records.length > 0 ? [[key, JSON.stringify(records)]] : [];
  });
}

async function writeFixture(): Promise<void> {
  install({ toFake: ['Date'], now: toTimestamp(getDatePart(START_TIME), getTimePart(START_TIME)) });
  const server = createFakeCloudServer();
  const phone = await createTestPhone({ cloud: server.createBackend() });
  await performFullRun(phone, server);

  const { keyValueEntries, secureEntries } = copyStoredState(phone.device);
  const fixture = {
    keyValueStorage: Object.fromEntries(removeRedundantRecords(keyValueEntries)),
    secureStorage: Object.fromEntries(secureEntries),
  };
  const filePath = path.join(__dirname, 'fixtures', `format${STORAGE_FORMAT_VERSION}.json`);
  writeFileSync(filePath, `${JSON.stringify(fixture, null, 2)}\n`);
}

void writeFixture();
