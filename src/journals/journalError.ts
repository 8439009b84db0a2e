import type { JournalErrorKind, JournalFailure, LocalizedText } from '../domain/model';

interface JournalErrorDetails {
  /** An HTTP status or the journal's own status code. */
  statusCode?: number;
  /** The path of the response field that failed validation, such as `Grades.3.Date`. */
  fieldPath?: string;
  /** What the user should know or do, when `kind` alone does not say it. */
  userMessage?: LocalizedText;
  /** The provider's page where the user can resolve the problem. */
  helpUrl?: string;
}

/** The only error that an adapter throws. `message` never contains a secret or personal data. */
export class JournalError extends Error {
  override readonly name = 'JournalError';
  readonly kind: JournalErrorKind;
  readonly details: JournalErrorDetails;

  constructor(kind: JournalErrorKind, message: string, details: JournalErrorDetails = {}) {
    super(message);
    this.kind = kind;
    this.details = details;
  }
}

/** Any other error comes from data that a mapper did not expect. */
export function toJournalFailure(error: unknown): JournalFailure {
  if (!(error instanceof JournalError)) {
    return { kind: 'malformedResponse', statusCode: null, fieldPath: null };
  }
  const { statusCode = null, fieldPath = null } = error.details;
  return { kind: error.kind, statusCode, fieldPath };
}

/** A message was submitted and no answer arrived, so it may or may not have been delivered. */
export class DeliveryUnknownError extends Error {
  override readonly name = 'DeliveryUnknownError';
}
