import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { colors, layout } from '../constants/theme';
import { useReducedMotion } from '../contexts/ReducedMotionContext';

/** A modal window that closes on back and on a tap outside `children`. */
export function ModalBackdrop({ label, style, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View style={[layout.fill, style]}>
        <Pressable
          testID="backdrop"
          accessible={false}
          tabIndex={-1}
          style={styles.backdrop}
          onPress={onClose}
        />
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...layout.absoluteFill, backgroundColor: colors.overlay },
});
