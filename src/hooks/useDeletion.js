import { useState } from 'react';
import { useRepositories } from '../contexts/ServicesContext';
import { useSetToast } from '../contexts/ToastContext';
import { formatCount } from '../domain/formats';
import { useSaveRetry } from './useSaveRetry';

function createOutcomeToast(deletedCount, requestedCount) {
  if (deletedCount === null) {
    return {
      tone: 'warning',
      title: 'Couldn’t confirm the deletion',
      message: 'Your videos couldn’t be read. Try again.',
    };
  }
  if (deletedCount === requestedCount) {
    return { tone: 'success', title: `Deleted ${formatCount(deletedCount, 'video')}` };
  }
  const title = deletedCount === 0 ? 'Not deleted' : `Deleted ${deletedCount} of ${requestedCount}`;
  return { tone: 'warning', title };
}

/** Drives a DeleteDialog: confirmation, progress, outcome. `onDeleted` runs if every id is gone. */
export function useDeletion(onDeleted) {
  const { deletionRepository } = useRepositories();
  const setToast = useSetToast();
  const retrySaves = useSaveRetry();
  const [request, setRequest] = useState(null);

  async function confirmDeletion() {
    const { ids } = request;
    setRequest({ ids, isDeleting: true });
    const deletedCount = await deletionRepository.deleteRecordings(ids).catch(() => null);
    setRequest(null);
    setToast(createOutcomeToast(deletedCount, ids.length));
    if (deletedCount === ids.length) {
      onDeleted();
    }
    if (deletedCount > 0) {
      // The freed space may let a failed save succeed.
      retrySaves();
    }
  }

  return {
    requestDeletion: (ids) => setRequest({ ids, isDeleting: false }),
    dialogProps: request && {
      videoCount: request.ids.length,
      isDeleting: request.isDeleting,
      onConfirm: confirmDeletion,
      onCancel: () => setRequest(null),
    },
  };
}
