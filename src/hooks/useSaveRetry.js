import { useCallback } from 'react';
import { useRepositories } from '../contexts/ServicesContext';
import { useSetToast } from '../contexts/ToastContext';
import { formatCount } from '../domain/formats';
import { createSavedToast } from '../domain/savedToast';

const isUnreadWarning = (toast) => toast?.isPersistent && toast.message;

/** Returns a function that saves the pending files and, on success, says so using `verb`. */
export function useSaveRetry() {
  const { pendingRepository } = useRepositories();
  const setToast = useSetToast();

  return useCallback(
    async (verb = 'saved') => {
      const results = await pendingRepository.recoverPendingRecordings();
      if (results.length > 0) {
        const subject = results.length === 1 ? 'Video' : formatCount(results.length, 'video');
        const savedToast = createSavedToast(results[0], `${subject} ${verb}`);
        setToast((toast) => (isUnreadWarning(toast) ? toast : savedToast));
      }
    },
    [pendingRepository, setToast],
  );
}
