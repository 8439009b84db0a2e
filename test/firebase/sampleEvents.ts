import { randomUUID } from 'node:crypto';

import { hashParts } from '../../src/domain/hash';
import type { EventPublication } from '../../src/platform/cloud/cloudBackend';

export const QUIZ_FIELDS = {
  type: 'quiz',
  date: '2027-01-15',
  slot: 3,
  subject: 'Matematyka',
  topic: 'Ułamki',
  notes: null,
  authorName: 'Zofia K.',
} as const;

/** Each test has its own class, since all test files share one emulator. */
export const createUniqueClassKey = () => hashParts(randomUUID());

export function createQuiz(overrides: Partial<EventPublication> = {}): EventPublication {
  return { ...QUIZ_FIELDS, id: randomUUID(), classKey: createUniqueClassKey(), ...overrides };
}
