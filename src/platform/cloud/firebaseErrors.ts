import { z } from 'zod';

import { CloudError, type CloudErrorKind } from './cloudError';

/** Auth derives some codes from the server's sentence, so these are prefixes. */
const SIGN_IN_REFUSAL_CODES = [
  'auth/admin-restricted-operation',
  'auth/api-key-',
  'auth/app-not-authorized',
  'auth/configuration-not-found',
  'auth/invalid-api-key',
  'auth/operation-not-allowed',
  'auth/requests-',
  'auth/user-disabled',
];

const REQUEST_REFUSAL_CODES = [
  'permission-denied',
  'invalid-argument',
  'functions/permission-denied',
  'functions/invalid-argument',
];

const firebaseErrorSchema = z.object({
  code: z.string(),
  details: z
    .object({ kind: z.enum(['invalidCode', 'tooManyAttempts', 'tooManyLinks', 'linkNotFound']) })
    .optional()
    .catch(undefined),
});

function getErrorKind(code: string): CloudErrorKind {
  if (SIGN_IN_REFUSAL_CODES.some((prefix) => code.startsWith(prefix))) return 'signInRefused';
  return REQUEST_REFUSAL_CODES.includes(code) ? 'permissionDenied' : 'unreachable';
}

/** An unknown failure counts as `unreachable`: a retry loses nothing, but a refusal is final. */
export function toCloudError(error: unknown): CloudError {
  if (error instanceof CloudError) return error;
  const { code = 'unknown', details } = firebaseErrorSchema.safeParse(error).data ?? {};
  return new CloudError(details?.kind ?? getErrorKind(code), `Firebase failed with code ${code}`);
}
