const IDLE_TIMEOUT_MS = 5 * 60_000;

/** Keeps the display on, because the display timeout would end a hands-free recording. */
export function createWakeLock(setKeepAwake) {
  let isHeld = false;
  let timerId;

  function setHeld(shouldHold) {
    clearTimeout(timerId);
    if (shouldHold !== isHeld) {
      isHeld = shouldHold;
      // The call rejects only without an activity, and the window flag ends with the activity.
      setKeepAwake(shouldHold).catch(() => {});
    }
  }

  return {
    acquire: () => setHeld(true),
    release: () => setHeld(false),
    acquireUntilIdleTimeout() {
      setHeld(true);
      timerId = setTimeout(() => setHeld(false), IDLE_TIMEOUT_MS);
    },
  };
}
