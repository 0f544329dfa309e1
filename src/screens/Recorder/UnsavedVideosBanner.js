import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '../../components/Button';
import { DeleteDialog } from '../../components/DeleteDialog';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import {
  colors,
  layout,
  PANEL_MAX_WIDTH,
  radii,
  spacing,
  surfaces,
  TOUCH_TARGET_SIZE,
  typography,
} from '../../constants/theme';
import { useRepositories, useServices } from '../../contexts/ServicesContext';
import { useSetToast } from '../../contexts/ToastContext';
import { formatCount } from '../../domain/formats';
import { useShareAction } from '../../hooks/useShareAction';
import { useUnsavedVideos } from './useUnsavedVideos';

/** Share and Delete act on one file, the newest, so that no video is deleted unseen. */
export function UnsavedVideosBanner() {
  const { shareFile } = useServices();
  const { pendingRepository } = useRepositories();
  const setToast = useSetToast();
  const { unsavedFiles, causeMessage, hasRetryFailed, isBusy, handleRetryPress } =
    useUnsavedVideos();
  const [newestFile] = unsavedFiles;
  const { isSharing, startSharing } = useShareAction(() => shareFile(newestFile.uri));
  const [fileToDelete, setFileToDelete] = useState(null);

  async function deleteFile() {
    setFileToDelete(null);
    if (!(await pendingRepository.deleteUnsavedFile(fileToDelete))) {
      setToast({ tone: 'warning', title: 'Not deleted' });
    }
  }

  if (!newestFile) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <View style={styles.row}>
        <Icon name="alert-circle" size={20} color={colors.warning} />
        <Text style={styles.title}>{formatCount(unsavedFiles.length, 'video')} not saved</Text>
      </View>
      <Text accessibilityLiveRegion="polite" style={typography.caption}>
        {hasRetryFailed && 'That didn’t work. '}
        {causeMessage}
        {unsavedFiles.length > 1 && ' Share and Delete apply to the newest.'}
      </Text>
      <View style={[styles.row, styles.actions]}>
        <Button label="Try again" isBusy={isBusy} style={styles.retry} onPress={handleRetryPress} />
        <IconButton
          icon="share-social-outline"
          label="Share"
          disabled={isBusy || isSharing}
          style={surfaces.raised}
          onPress={startSharing}
        />
        <IconButton
          icon="trash-outline"
          label="Delete"
          color={colors.danger}
          disabled={isBusy}
          style={surfaces.raised}
          onPress={() => setFileToDelete(newestFile)}
        />
      </View>
      {fileToDelete && (
        <DeleteDialog
          videoCount={1}
          onConfirm={deleteFile}
          onCancel={() => setFileToDelete(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...surfaces.card,
    gap: 2,
    width: '100%',
    maxWidth: PANEL_MAX_WIDTH,
    padding: spacing.md,
    borderRadius: radii.toolbar,
    borderColor: colors.warning,
  },
  row: { ...layout.row, gap: spacing.sm },
  title: { ...typography.label, flex: 1 },
  actions: { marginTop: spacing.sm },
  retry: { flex: 1, minHeight: TOUCH_TARGET_SIZE },
});
