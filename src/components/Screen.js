import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { colors, layout, spacing } from '../constants/theme';
import { useSetToast, useToast } from '../contexts/ToastContext';
import { useInsetPadding } from '../hooks/useInsetPadding';
import { Toast } from './Toast';

function ToastLayer({ style }) {
  const toast = useToast();
  const isFocused = useIsFocused();
  const insetPadding = useInsetPadding(spacing.md);
  if (!toast || !isFocused) {
    return null;
  }
  return (
    <View style={[styles.toastLayer, insetPadding]}>
      <View style={[styles.passThrough, style]}>
        <Toast toast={toast} />
      </View>
    </View>
  );
}

/**
 * The frame of every screen. `children` stay inside the safe area, between the full-bleed
 * `background` and `foreground`. `toastStyle` moves the toast clear of the screen's controls.
 */
export function Screen({ background, foreground, toastStyle, isToastHidden, onTouch, children }) {
  const setToast = useSetToast();
  const insetPadding = useInsetPadding();

  function observeTouch() {
    if (!isToastHidden) {
      setToast(null);
    }
    onTouch?.();
    // The touch stays with the control under the finger.
    return false;
  }

  return (
    <View style={styles.screen}>
      <View testID="screen" style={layout.fill} onStartShouldSetResponderCapture={observeTouch}>
        {background}
        <View style={[layout.fill, styles.passThrough, insetPadding]}>{children}</View>
        {foreground}
      </View>
      {!isToastHidden && <ToastLayer style={toastStyle} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  toastLayer: { ...layout.absoluteFill, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'box-none' },
});
