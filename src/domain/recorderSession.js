export const INITIAL_SESSION = {
  id: 0,
  state: 'idle',
  countdownLeft: 0,
  elapsedMs: 0,
  targetMs: null,
  errorCode: null,
};

/** For each state, the event types that it accepts and the session fields that they change. */
const TRANSITIONS = {
  idle: {
    countdownStarted: ({ countdownSec, targetMs }) => ({
      state: 'countdown',
      countdownLeft: countdownSec,
      elapsedMs: 0,
      targetMs,
    }),
  },
  countdown: {
    countdownTicked: ({ countdownLeft }) => ({ countdownLeft }),
    countdownCancelled: () => ({ state: 'idle' }),
    recordingStarted: () => ({ state: 'recording', countdownLeft: 0 }),
  },
  recording: {
    recordingTicked: ({ elapsedMs }) => ({ elapsedMs }),
    recordingStopped: () => ({ state: 'saving' }),
  },
  saving: {
    completed: () => ({ state: 'idle' }),
    failed: ({ errorCode }) => ({ state: 'error', errorCode }),
  },
  error: {
    // The camera can still answer after errorCode 'cameraTimeout'.
    completed: () => ({ state: 'idle', errorCode: null }),
    failed: ({ errorCode }) => ({ errorCode }),
    errorDismissed: () => ({ state: 'idle', errorCode: null }),
  },
};

/** Returns `session` itself if its state does not accept `event`, or `event.sessionId` is stale. */
export function reduceRecorderSession(session, event) {
  const getChanges = TRANSITIONS[session.state][event.type];
  if (!getChanges || event.sessionId < session.id) {
    return session;
  }
  return { ...session, ...getChanges(event), id: event.sessionId };
}

export const isSessionActive = (state) => state !== 'idle' && state !== 'error';
