export type PauseReason = 'user' | 'background' | 'interruption' | 'failure';

export type ListeningState =
  /** The permission is not known yet. */
  | { status: 'idle' }
  | { status: 'listening' }
  | { status: 'paused'; reason: PauseReason }
  | { status: 'blocked' };

export type ListeningAction =
  | { type: 'permissionGranted' }
  | { type: 'permissionDenied' }
  | { type: 'pauseRequested'; reason: PauseReason }
  | { type: 'resumeRequested' };

/** Returns the same state object if the action does not apply. */
export function reduceListeningState(
  state: ListeningState,
  action: ListeningAction,
): ListeningState {
  switch (action.type) {
    case 'permissionGranted':
      return state.status === 'idle' || state.status === 'blocked'
        ? { status: 'listening' }
        : state;
    case 'permissionDenied':
      return state.status === 'blocked' ? state : { status: 'blocked' };
    case 'pauseRequested':
      return state.status === 'listening'
        ? { status: 'paused', reason: action.reason }
        : state;
    case 'resumeRequested':
      return state.status === 'paused' ? { status: 'listening' } : state;
  }
}
