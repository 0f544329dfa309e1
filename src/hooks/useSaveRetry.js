import { useCallback } from 'react';
import { useRepositories } from '../contexts/ServicesContext';
import { useSetToast } from '../contexts/ToastContext';
import { formatCount } from '../domain/formats';

/** Returns a function that saves the pending files and, on success, says so using `verb`. */
export function useSaveRetry() {
  const { pendingRepository } = useRepositories();
  const setToast = useSetToast();

  return useCallback(
    async (verb = 'saved') => {
      const recordings = await pendingRepository.recoverPendingRecordings();
      if (recordings.length > 0) {
        const subject = recordings.length === 1 ? 'Video' : formatCount(recordings.length, 'video');
        setToast({ title: `${subject} ${verb}`, recording: recordings[0], isPersistent: true });
      }
    },
    [pendingRepository, setToast],
  );
}
