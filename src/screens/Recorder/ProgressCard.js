import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { colors, layout, radii, spacing, surfaces, typography } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';

export function ProgressCard({ label }) {
  useAnnouncement(label);
  return (
    <View style={[layout.fill, layout.center]}>
      <View style={styles.card}>
        <ActivityIndicator aria-hidden size={48} color={colors.accentLight} />
        <Text style={styles.label}>{label}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...surfaces.overlay,
    alignItems: 'center',
    gap: spacing.lg,
    minWidth: 172,
    padding: spacing.xl,
    borderRadius: radii.sheet,
  },
  label: { ...typography.title, fontSize: 22, lineHeight: 28 },
});
