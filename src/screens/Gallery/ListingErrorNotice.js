import { StyleSheet, Text, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { colors, layout, radii, spacing, surfaces, typography } from '../../constants/theme';

/** Shown above cached recordings when the latest listing failed. */
export function ListingErrorNotice({ onRetry }) {
  return (
    <View role="alert" style={styles.notice}>
      <Icon name="alert-circle-outline" size={20} color={colors.warning} />
      <Text style={styles.message}>Couldn’t refresh. This list may be out of date.</Text>
      <Button label="Retry" variant="text" onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    ...layout.row,
    ...surfaces.card,
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  message: { ...typography.caption, flex: 1, color: colors.textSecondary },
});
