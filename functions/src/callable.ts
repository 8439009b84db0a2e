import { HttpsError, onCall, type CallableRequest } from 'firebase-functions/https';
import type { z } from 'zod';

import type { CloudErrorKind } from '../../src/platform/cloud/cloudError';
import { FUNCTIONS_REGION } from '../../src/platform/cloud/firebaseProject';

/** `maxInstances` caps the bill that a flood of anonymous requests can cause. */
export const FUNCTION_OPTIONS = { region: FUNCTIONS_REGION, maxInstances: 10 };

/** A refusal that the app tells apart by `details.kind`. */
export function createRefusalError(kind: CloudErrorKind, message: string): HttpsError {
  return new HttpsError('failed-precondition', message, { kind });
}

/** Defines a callable function that requires a signed-in user and data that matches `schema`. */
export function defineCallable<Data, Result>(
  schema: z.ZodType<Data>,
  handleCall: (uid: string, data: Data, request: CallableRequest) => Promise<Result>,
) {
  return onCall(FUNCTION_OPTIONS, (request) => {
    if (!request.auth) throw new HttpsError('unauthenticated', 'The request has no ID token');
    const { success, data, error } = schema.safeParse(request.data);
    if (!success) {
      const fieldPaths = error.issues.map(({ path }) => ['data', ...path].join('.'));
      throw new HttpsError('invalid-argument', `Invalid value in ${fieldPaths.join(', ')}`);
    }
    return handleCall(request.auth.uid, data, request);
  });
}
