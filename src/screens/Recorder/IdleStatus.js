import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import {
  colors,
  layout,
  radii,
  spacing,
  surfaces,
  TOUCH_TARGET_SIZE,
  typography,
} from '../../constants/theme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { UnsavedVideosBanner } from './UnsavedVideosBanner';

function NoSoundNotice() {
  const navigation = useNavigation();
  return (
    <Touchable style={styles.notice} onPress={() => navigation.navigate('PermissionSetup')}>
      <Icon name="mic-off-outline" size={18} color={colors.warning} />
      <Text style={styles.noticeText}>Recording without sound</Text>
      <Icon name="chevron-forward" size={16} color={colors.textSecondary} />
    </Touchable>
  );
}

/** Everything that needs the user's attention before the next recording. */
export function IdleStatus({ isCameraUnavailable, hasAudio, onRetryCamera }) {
  const isShortWindow = useIsShortWindow();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <UnsavedVideosBanner />
      {isCameraUnavailable ? (
        <EmptyState
          icon={isShortWindow ? null : 'videocam-off-outline'}
          iconColor={colors.danger}
          title="Camera unavailable"
          message="Another app may be using it. Close that app, then try again."
        >
          <Button label="Retry" icon="refresh" onPress={onRetryCamera} />
        </EmptyState>
      ) : (
        !hasAudio && <NoSoundNotice />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  notice: {
    ...layout.row,
    ...surfaces.overlay,
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
  },
  noticeText: { ...typography.label, flexShrink: 1, fontSize: 14 },
});
