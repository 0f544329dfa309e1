import { createSavedToast } from '../../domain/savedToast';

const INFO_TEXTS = {
  tooShort: { title: 'Too short to save', message: 'Recording stopped before the first frame.' },
  countdownInterrupted: {
    title: 'Countdown cancelled',
    message: 'You left the app or the screen locked.',
  },
};

/** The toast for a notice of the controller. It persists, because the user may be far away. */
export function createNoticeToast(notice) {
  return notice.type === 'saved'
    ? createSavedToast(notice)
    : { ...INFO_TEXTS[notice.type], tone: 'info', isPersistent: true };
}
