import type { JournalErrorKind } from '../../domain/model';

export type RequestFailure = JournalErrorKind | 'offline';
