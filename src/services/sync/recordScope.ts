import type { ScopeState } from '../../domain/model';
import { selectScope } from '../../store/journal/journalSelectors';
import { mergeCollection } from '../../store/journal/journalThunks';
import type { AppThunk } from '../../store/openStore';

type ScopeOutcome = Pick<ScopeState, 'id' | 'resource' | 'failure'> & Partial<ScopeState>;

/** Stores the outcome of one attempt. A failure keeps what the last success recorded. */
export function recordScope(profileId: string, outcome: ScopeOutcome): AppThunk {
  return (dispatch, getState) => {
    const previousScope = selectScope(getState(), profileId, outcome.id);
    const now = Date.now();
    const scope: ScopeState = {
      weekStart: null,
      isSupplementary: false,
      unreadableFieldPaths: [],
      hasMorePages: false,
      ...previousScope,
      ...outcome,
      attemptedAt: now,
      loadedAt: outcome.failure === null ? now : (previousScope?.loadedAt ?? null),
    };
    dispatch(mergeCollection(profileId, 'scopes', [scope]));
  };
}
