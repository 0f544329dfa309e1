import { useState } from 'react';
import { useStore } from 'zustand';
import { useRepositories } from '../../contexts/ServicesContext';
import { usePermissions } from '../../hooks/usePermissions';
import { useSaveRetry } from '../../hooks/useSaveRetry';

const CAUSE_MESSAGES = {
  permission: 'SoloTake needs the Storage permission to save it.',
  storage: 'There isn’t enough free space. Delete some videos or other files.',
  unknown: 'This phone’s media storage didn’t accept it.',
};

export function useUnsavedVideos() {
  const { pendingRepository } = useRepositories();
  const { unsavedFiles, failureCause, isBusy } = useStore(pendingRepository.store);
  const { requestPermission } = usePermissions();
  const retrySaves = useSaveRetry();
  const [retriedFiles, setRetriedFiles] = useState(null);

  async function handleRetryPress() {
    if (failureCause === 'permission') {
      await requestPermission('storage');
    }
    await retrySaves();
    setRetriedFiles(pendingRepository.store.getState().unsavedFiles);
  }

  return {
    unsavedFiles,
    hasFailure: failureCause !== null,
    causeMessage: CAUSE_MESSAGES[failureCause ?? 'unknown'],
    hasRetryFailed: retriedFiles === unsavedFiles,
    isBusy,
    handleRetryPress,
  };
}
