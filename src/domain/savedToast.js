import { isPlannedStop } from './stopReason';

const EARLY_STOP_MESSAGES = {
  storage: 'Stopped early: storage was almost full.',
  background: 'Stopped early: you left the app or the screen locked.',
  interrupted: 'Stopped early: the camera was interrupted.',
};

/** `stopReason` is undefined for a file that an earlier process left behind. */
export function createSavedToast({ recording, stopReason }, title = 'Video saved') {
  // The media store finds no duration in an mp4 that the camera did not finalize.
  const mayBeDamaged = recording.durationMs === null && !isPlannedStop(stopReason);
  const sentences = [EARLY_STOP_MESSAGES[stopReason], mayBeDamaged && 'The video may be damaged.'];
  const message = sentences.filter(Boolean).join(' ') || undefined;
  return { title, message, recording, isPersistent: true };
}
