import { INITIAL_SESSION, reduceRecorderSession } from '../../src/domain/recorderSession';

describe('reduceRecorderSession', () => {
  const session = { ...INITIAL_SESSION, id: 2, state: 'saving' };

  it('ignores an event of an earlier session', () => {
    expect(reduceRecorderSession(session, { type: 'completed', sessionId: 1 })).toBe(session);
  });

  it('ignores an event that the state does not accept', () => {
    expect(reduceRecorderSession(session, { type: 'recordingStarted', sessionId: 2 })).toBe(
      session,
    );
  });
});
