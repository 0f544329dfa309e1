import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { colors, layout, spacing, typography } from '../../constants/theme';

/** What the Gallery shows while it has no recordings, for each `listingStatus`. */
export function GalleryPlaceholder({ listingStatus, onRetry, onRecord }) {
  if (listingStatus === 'loading') {
    return (
      <View style={styles.loading}>
        <ActivityIndicator aria-hidden size="large" color={colors.accentLight} />
        <Text style={typography.description}>Loading your videos…</Text>
      </View>
    );
  }
  if (listingStatus === 'error') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        iconColor={colors.warning}
        title="Couldn’t load your videos"
        message="This phone’s media storage didn’t respond. Nothing was deleted."
      >
        <Button label="Retry" icon="refresh" onPress={onRetry} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="film-outline"
      title="No recordings yet"
      message="Set a countdown, step into frame, and your video will appear here."
    >
      <Button label="Record a video" icon="videocam" onPress={onRecord} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  loading: { ...layout.fill, ...layout.center, gap: spacing.lg },
});
