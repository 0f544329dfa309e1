import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Animated, StyleSheet, Text, View } from 'react-native';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  layout,
  PANEL_MAX_WIDTH,
  radii,
  spacing,
  surfaces,
  typography,
} from '../constants/theme';
import { useSetToast } from '../contexts/ToastContext';
import { formatDetails, formatDuration, formatFileSize } from '../domain/formats';
import { useAnimatedTransition } from '../hooks/useAnimatedTransition';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Button } from './Button';
import { IconBadge } from './IconBadge';
import { Thumbnail } from './Thumbnail';

const TOAST_DURATION_MS = 5000;

const TONE_ICONS = {
  info: { icon: 'information-circle-outline', color: colors.accentLight },
  success: { icon: 'checkmark', color: colors.success },
  warning: { icon: 'alert-circle-outline', color: colors.warning },
};

const formatRecordingDetails = ({ durationMs, quality, sizeBytes }) =>
  formatDetails([formatDuration(durationMs), quality, formatFileSize(sizeBytes)]);

const ToastText = (props) => <Text maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} {...props} />;

export function Toast({ toast }) {
  const { tone, title, message, recording, isPersistent } = toast;
  const navigation = useNavigation();
  const setToast = useSetToast();
  const opacity = useAnimatedTransition(1, 0);
  const details = recording ? formatRecordingDetails(recording) : message;

  useAnnouncement([title, message].filter(Boolean).join('. '));

  useEffect(() => {
    if (isPersistent) {
      return undefined;
    }
    const timerId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [toast, isPersistent, setToast]);

  function openRecording() {
    setToast(null);
    navigation.navigate('Player', { recording });
  }

  return (
    <Animated.View role="status" style={[styles.toast, { opacity }]}>
      <View style={styles.row}>
        {recording ? (
          <Thumbnail recording={recording} style={styles.thumbnail} />
        ) : (
          <IconBadge {...TONE_ICONS[tone]} />
        )}
        <View style={layout.fill}>
          <ToastText style={typography.label}>{title}</ToastText>
          {details ? <ToastText style={styles.details}>{details}</ToastText> : null}
        </View>
        {recording && (
          <Button
            label="View"
            maxFontScale={COMPACT_MAX_FONT_SCALE}
            style={styles.action}
            onPress={openRecording}
          />
        )}
      </View>
      {recording && message && <ToastText style={styles.warning}>{message}</ToastText>}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...layout.column,
    ...surfaces.card,
    maxWidth: PANEL_MAX_WIDTH,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.toolbar,
    borderColor: colors.borderStrong,
  },
  row: { ...layout.row, gap: spacing.md },
  thumbnail: { width: 52, height: 52, borderRadius: radii.tile },
  details: { ...typography.caption, ...typography.tabular },
  warning: { ...typography.caption, fontSize: 14, color: colors.warning },
  action: { paddingHorizontal: spacing.lg + spacing.xs },
});
