import { useEffect } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { colors } from '../../constants/theme';
import { useUnsavedVideos } from './useUnsavedVideos';

const CAMERA_ERRORS = {
  cameraFailed: {
    title: 'Recording failed',
    message:
      'The camera didn’t deliver any video. Close other apps that use it, then record again.',
  },
  cameraTimeout: {
    title: 'The camera isn’t responding',
    message: 'If it finishes the video, SoloTake will still save it.',
  },
};

function SaveErrorDialog({ onDismiss }) {
  const { hasFailure, causeMessage, hasRetryFailed, isBusy, handleRetryPress } = useUnsavedVideos();

  // Automatic retries can resolve the error too.
  useEffect(() => {
    if (!hasFailure) {
      onDismiss();
    }
  }, [hasFailure, onDismiss]);

  return (
    <Dialog
      icon="alert-circle-outline"
      iconColor={colors.danger}
      title={hasRetryFailed ? 'Still not saved' : 'Video not saved yet'}
      message={`${causeMessage} Your recording is kept in the app.`}
      onClose={onDismiss}
    >
      <Button label="Later" variant="secondary" onPress={onDismiss} />
      <Button label="Try again" isBusy={isBusy} onPress={handleRetryPress} />
    </Dialog>
  );
}

export function SessionErrorDialog({ controller }) {
  const errorCode = useStore(controller.store, ({ session }) => session.errorCode);
  if (errorCode === null) {
    return null;
  }
  if (errorCode === 'saveFailed') {
    return <SaveErrorDialog onDismiss={controller.dismissError} />;
  }
  return (
    <Dialog
      icon="videocam-off-outline"
      iconColor={colors.danger}
      {...CAMERA_ERRORS[errorCode]}
      onClose={controller.dismissError}
    >
      <Button label="OK" onPress={controller.dismissError} />
    </Dialog>
  );
}
