const EARLY_STOP_MESSAGES = {
  storage: 'Stopped early: storage was almost full.',
  background: 'Stopped early: you left the app or the screen locked.',
  interrupted: 'Stopped early: the camera was interrupted.',
};

const TOAST_FACTORIES = {
  saved: ({ recording, stopReason }) => ({
    title: 'Video saved',
    message: EARLY_STOP_MESSAGES[stopReason],
    recording,
  }),
  tooShort: () => ({
    tone: 'info',
    title: 'Too short to save',
    message: 'Recording stopped before the first frame.',
  }),
  countdownInterrupted: () => ({
    tone: 'info',
    title: 'Countdown cancelled',
    message: 'You left the app or the screen locked.',
  }),
};

/** The toast for a notice of the controller. It persists, because the user may be far away. */
export function createNoticeToast(notice) {
  return { ...TOAST_FACTORIES[notice.type](notice), isPersistent: true };
}
