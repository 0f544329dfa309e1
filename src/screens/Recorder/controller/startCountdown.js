/**
 * Calls `onTick(secondsLeft, latenessMs)` at once and at each whole second before the deadline,
 * then `onFinish()`. Times come from the monotonic clock, so a late timer adds no drift.
 * Returns a function that cancels the countdown.
 */
export function startCountdown({ countdownSec, onTick, onFinish }) {
  const deadlineMs = performance.now() + countdownSec * 1000;
  let reportedSeconds = null;
  let timerId;

  function updateCountdown() {
    const remainingMs = deadlineMs - performance.now();
    if (remainingMs <= 0) {
      onFinish();
      return;
    }
    const secondsLeft = Math.ceil(remainingMs / 1000);
    const latenessMs = secondsLeft * 1000 - remainingMs;
    timerId = setTimeout(updateCountdown, Math.ceil(1000 - latenessMs));
    if (secondsLeft !== reportedSeconds) {
      reportedSeconds = secondsLeft;
      onTick(secondsLeft, latenessMs);
    }
  }

  updateCountdown();
  return () => clearTimeout(timerId);
}
