import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { MEBIBYTE, STORAGE_RESERVE_BYTES } from '../../constants/limits';
import { colors } from '../../constants/theme';
import { formatApproximateDuration } from '../../domain/formats';

const WARNING_TITLES = {
  low: 'Storage is running low',
  durationTooLong: 'The full duration won’t fit',
};

export function StorageWarningDialog({ controller, sessionOptions }) {
  const warning = useStore(controller.store, (state) => state.storageWarning);
  const navigation = useNavigation();
  const { dismissStorageWarning, confirmStorageWarning, pressWarningBackdrop } = controller;

  function openGallery() {
    dismissStorageWarning();
    navigation.navigate('Gallery');
  }

  if (!warning) {
    return null;
  }
  if (warning.type === 'blocked') {
    return (
      <Dialog
        icon="server-outline"
        iconColor={colors.danger}
        title="Not enough storage"
        message={`This phone has less than ${STORAGE_RESERVE_BYTES / MEBIBYTE} MB free. Delete some videos or other files, then try again.`}
        onClose={pressWarningBackdrop}
      >
        <Button label="Close" variant="secondary" onPress={dismissStorageWarning} />
        <Button label="Open Gallery" onPress={openGallery} />
      </Dialog>
    );
  }
  return (
    <Dialog
      icon="server-outline"
      iconColor={colors.warning}
      title={WARNING_TITLES[warning.type]}
      message={`There’s room for about ${formatApproximateDuration(warning.recordableSec)} in ${sessionOptions.quality}. SoloTake will stop and save before storage runs out.`}
      onClose={pressWarningBackdrop}
    >
      <Button label="Cancel" variant="secondary" onPress={dismissStorageWarning} />
      <Button label="Record anyway" onPress={() => confirmStorageWarning(sessionOptions)} />
    </Dialog>
  );
}
