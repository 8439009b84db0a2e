export type CloudErrorKind =
  /** No answer in time, or a temporary server fault. A write may still have been applied. */
  | 'unreachable'
  | 'signInRefused'
  /** The server refused the request for good: another user's record, or invalid content. */
  | 'permissionDenied'
  /** The link code is unknown, expired or already used. */
  | 'invalidCode'
  | 'tooManyAttempts'
  | 'tooManyLinks'
  /** The browser link has ended. */
  | 'linkNotFound';

/** The only error that a `CloudBackend` reports. */
export class CloudError extends Error {
  override readonly name = 'CloudError';
  readonly kind: CloudErrorKind;

  constructor(kind: CloudErrorKind, message: string) {
    super(message);
    this.kind = kind;
  }
}
