import { StyleSheet, Text, View } from 'react-native';
import { layout, typography } from '../../src/constants/theme';

function BannerAdSlot() {
  return (
    <View style={styles.banner}>
      <Text style={styles.label}>Ad (dev stand-in)</Text>
    </View>
  );
}

function OfflineAdSlot() {
  return null;
}

export const AD_SLOTS = { banner: BannerAdSlot, offline: OfflineAdSlot };

const styles = StyleSheet.create({
  banner: { ...layout.center, height: 50, backgroundColor: '#3B3F48' },
  label: { ...typography.caption, color: '#D5D9E0' },
});
