import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../components/IconButton';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing, surfaces, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useRepositories, useServices } from '../../contexts/ServicesContext';

function GalleryButton({ onPress }) {
  const { recordingRepository } = useRepositories();
  const newestRecording = useStore(recordingRepository.store, (state) => state.recordings[0]);
  if (!newestRecording) {
    return (
      <IconButton
        icon="images-outline"
        label="Gallery"
        style={surfaces.overlay}
        onPress={onPress}
      />
    );
  }
  return (
    <Touchable aria-label="Gallery" onPress={onPress}>
      <Thumbnail recording={newestRecording} style={styles.thumbnail} />
    </Touchable>
  );
}

/** Rendered only while idle, which keeps the ad and the other screens out of a session. */
export function RecorderHeader({ isLandscape }) {
  const { AdSlot } = useServices();
  const navigation = useNavigation();
  const banner = <AdSlot placement="recorderIdle" />;
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <IconButton
          icon="settings-outline"
          label="Settings"
          style={surfaces.overlay}
          onPress={() => navigation.navigate('Settings')}
        />
        {isLandscape && <View style={styles.inlineBanner}>{banner}</View>}
        <GalleryButton onPress={() => navigation.navigate('Gallery')} />
      </View>
      {!isLandscape && <View style={styles.banner}>{banner}</View>}
    </View>
  );
}

const BANNER_WIDTH = 320;

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md },
  row: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: spacing.lg },
  thumbnail: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: colors.text,
  },
  inlineBanner: { width: BANNER_WIDTH },
  banner: { width: BANNER_WIDTH, alignSelf: 'center', marginTop: spacing.md },
});
