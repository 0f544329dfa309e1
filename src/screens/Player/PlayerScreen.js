import { useCallback, useEffect, useState } from 'react';
import { DeleteDialog } from '../../components/DeleteDialog';
import { useRepositories, useServices } from '../../contexts/ServicesContext';
import { useDeletion } from '../../hooks/useDeletion';
import { useForegroundChange } from '../../hooks/useForegroundChange';
import { UnavailableVideo } from './UnavailableVideo';
import { VideoPlayback } from './VideoPlayback';

export function PlayerScreen({ navigation, route }) {
  const { recording } = route.params;
  const { fileSystem } = useServices();
  const { recordingRepository } = useRepositories();
  const [sizeBytes, setSizeBytes] = useState(() => fileSystem.getFileSize(recording.uri));
  const [hasPlaybackFailed, setHasPlaybackFailed] = useState(false);
  const isMissing = sizeBytes === null;

  // popTo replaces the Player with the Gallery if it was opened from the Recorder's toast.
  const openGallery = () => navigation.popTo('Gallery');
  const { requestDeletion, dialogProps } = useDeletion(openGallery);

  const checkFile = useCallback(
    () => setSizeBytes(fileSystem.getFileSize(recording.uri)),
    [fileSystem, recording],
  );

  const handlePlaybackError = useCallback(() => {
    checkFile();
    setHasPlaybackFailed(true);
  }, [checkFile]);

  useForegroundChange((isForeground) => {
    // The system's delete dialog also returns to the foreground, with the file already gone.
    if (isForeground && !dialogProps) {
      checkFile();
    }
  });

  useEffect(() => {
    if (isMissing) {
      recordingRepository.hideMissingRecordings([recording]);
    }
  }, [isMissing, recording, recordingRepository]);

  const actions = { onBack: navigation.goBack, onDelete: () => requestDeletion([recording.id]) };
  return (
    <>
      {isMissing || hasPlaybackFailed ? (
        <UnavailableVideo
          isDamaged={!isMissing}
          onOpenGallery={openGallery}
          onRetry={() => setHasPlaybackFailed(false)}
          {...actions}
        />
      ) : (
        <VideoPlayback
          recording={recording}
          sizeBytes={sizeBytes}
          onError={handlePlaybackError}
          {...actions}
        />
      )}
      {dialogProps && <DeleteDialog {...dialogProps} />}
    </>
  );
}
